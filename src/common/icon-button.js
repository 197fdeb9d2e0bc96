import { StyleSheet } from 'react-native';
import { Icon } from './icon.js';
import { SIZES } from './theme.js';
import { Touchable } from './touchable.js';

export function IconButton({ icon, label, color, size, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
});
