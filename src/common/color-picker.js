import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import uniq from 'lodash/uniq.js';
import { ColorSwatch, SWATCH_PADDING, SWATCH_SIZE } from './color-swatch.js';
import { ColorWheelSheet } from './color-wheel-sheet.js';
import { SECTION_COLORS, SPACING } from './theme.js';
import { useOverlays } from './use-overlays.js';

const MAX_RECENT_COLOR_COUNT = 6;

/** With `isClearable`, a press on the selected swatch calls `onChange(null)`. */
export function ColorPicker({
  value,
  onChange,
  recentColors,
  onRecentColorsChange,
  isClearable = false,
}) {
  const { showOverlay } = useOverlays();
  const selectedColor = value?.toUpperCase();
  const wheelColor = selectedColor ?? SECTION_COLORS[0].hex;
  const isCustomColor =
    Boolean(value) && SECTION_COLORS.every(({ hex }) => hex !== selectedColor);

  async function pickCustomColor() {
    const color = await showOverlay(ColorWheelSheet, {
      initialColor: wheelColor,
      recentColors,
    });
    if (color) {
      onRecentColorsChange(
        uniq([color, ...recentColors]).slice(0, MAX_RECENT_COLOR_COUNT),
      );
      onChange(color);
    }
  }

  return (
    <View role="radiogroup" aria-label="Color" style={styles.picker}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.swatches}
      >
        <ColorSwatch
          color={wheelColor}
          label="Custom color"
          isSelected={isCustomColor}
          onPress={pickCustomColor}
        >
          {!isCustomColor && <ColorWheelIcon />}
        </ColorSwatch>
        {SECTION_COLORS.map(({ name, hex }) => (
          <ColorSwatch
            key={hex}
            color={hex}
            label={name}
            isSelected={hex === selectedColor}
            onPress={() =>
              onChange(isClearable && hex === selectedColor ? null : hex)
            }
          />
        ))}
      </ScrollView>
    </View>
  );
}

function ColorWheelIcon() {
  const sectorDegrees = 360 / SECTION_COLORS.length;
  return (
    <Svg width={SWATCH_SIZE} height={SWATCH_SIZE} viewBox="-1 -1 2 2">
      {SECTION_COLORS.map(({ hex }, index) => (
        <Path
          key={hex}
          d="M0 0V-1H1Z"
          fill={hex}
          transform={`rotate(${index * sectorDegrees})`}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  // The row extends through the padding of its parent and scrolls at the screen's edges.
  picker: { marginHorizontal: -SPACING.lg },
  swatches: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg - SWATCH_PADDING,
  },
});
