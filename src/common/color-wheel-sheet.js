import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ColorWheel from 'react-native-wheel-color-picker';
import { Button } from './button.js';
import { ColorSwatch } from './color-swatch.js';
import { SectionCaption } from './section-caption.js';
import { Sheet } from './sheet.js';
import { RADIUS, SIZES, SPACING } from './theme.js';

/** Closes with the chosen hex color. */
export function ColorWheelSheet({ initialColor, recentColors, onClose }) {
  const [color, setColor] = useState(initialColor);
  return (
    <Sheet
      title="Custom color"
      subtitle={color}
      leading={<View style={[styles.preview, { backgroundColor: color }]} />}
      onClose={onClose}
      footer={<Button label="Use this color" onPress={() => onClose(color)} />}
    >
      <View style={styles.wheel}>
        {/* The wheel animates to each new `color` prop, so it receives only the initial one. */}
        <ColorWheel
          noSnap
          color={initialColor}
          swatches={false}
          thumbSize={36}
          sliderSize={32}
          onColorChange={hex => setColor(hex.toUpperCase())}
        />
      </View>
      {recentColors.length > 0 && (
        <>
          <SectionCaption title="Recent colors" />
          <View style={styles.recentColors}>
            {recentColors.map(hex => (
              <ColorSwatch
                key={hex}
                color={hex}
                label={`Recent color ${hex}`}
                isSelected={hex === color}
                onPress={() => onClose(hex)}
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: RADIUS.tile,
  },
  wheel: { height: 280, paddingHorizontal: SPACING.lg },
  recentColors: { flexDirection: 'row' },
});
