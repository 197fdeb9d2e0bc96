import { StyleSheet } from 'react-native';

import { IconButton } from '../../common/icon-button.js';
import { RADIUS } from '../../common/theme.js';
import { Touchable } from '../../common/touchable.js';
import { PhotoImage } from './photo-image.js';
import { usePhotoMenu } from './use-photo-menu.js';

/** The photo of an organizer or a drawer, or the button that adds one. */
export function RecordPhotoButton({ table, record }) {
  const openPhotoMenu = usePhotoMenu();
  const openMenu = () => openPhotoMenu(table, record);

  if (record.photoUrl) {
    return (
      <Touchable aria-label="Open photo" onPress={openMenu}>
        <PhotoImage url={record.photoUrl} style={styles.thumbnail} />
      </Touchable>
    );
  }
  if (record.role === 'guest') {
    return null;
  }
  return (
    <IconButton
      icon="camera-plus-outline"
      label="Add photo"
      onPress={openMenu}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 52, height: 52, borderRadius: RADIUS.tile },
});
