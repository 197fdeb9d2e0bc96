import { useImperativeHandle, useState } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import { readCodes } from './barcode-reader.js';
import { chooseFiles } from './dom.js';

/** Shows a chosen image file in place of the camera's frames. */
export function CameraView({ ref, style, symbologies, onCodes, onError }) {
  const [imageUri, setImageUri] = useState(null);
  const [hasNoCode, setHasNoCode] = useState(false);

  async function capturePhoto() {
    const [file] = await chooseFiles({ accept: 'image/*' });
    setImageUri(file?.uri);
    return file ? { uri: file.uri } : null;
  }

  async function scanImage() {
    const photo = await capturePhoto();
    const codes = photo ? await readCodes(photo.uri, symbologies) : [];
    setHasNoCode(photo !== null && codes.length === 0);
    if (codes.length > 0) {
      onCodes(codes);
    }
  }

  useImperativeHandle(ref, () => ({ capturePhoto }));

  return (
    <View style={[styles.viewfinder, style]}>
      {imageUri && (
        <Image
          source={{ uri: imageUri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      )}
      {onCodes ? (
        <Pressable role="button" onPress={() => scanImage().catch(onError)}>
          <Text style={styles.caption}>Choose an image to scan</Text>
        </Pressable>
      ) : (
        <Text style={styles.caption}>The shutter opens an image file</Text>
      )}
      {hasNoCode && (
        <Text style={styles.caption}>No barcode found in this image</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    backgroundColor: '#30363D',
  },
  caption: {
    padding: 14,
    borderRadius: 12,
    backgroundColor: '#000000B3',
    color: '#FFFFFF',
  },
});
