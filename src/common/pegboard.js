import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Pattern, Rect } from 'react-native-svg';
import { useTheme } from './theme.js';

const HOLE_PITCH = 20;
const HOLE_RADIUS = 2;

export function Pegboard({ style, children, ...props }) {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View style={[{ backgroundColor: colors.background }, style]} {...props}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.holes]}>
        <Svg width="100%" height="100%">
          <Defs>
            <Pattern
              id={patternId}
              width={HOLE_PITCH}
              height={HOLE_PITCH}
              patternUnits="userSpaceOnUse"
            >
              <Circle
                cx={HOLE_PITCH / 2}
                cy={HOLE_PITCH / 2}
                r={HOLE_RADIUS}
                fill={colors.pegboardHole}
              />
            </Pattern>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  holes: { pointerEvents: 'none' },
});
