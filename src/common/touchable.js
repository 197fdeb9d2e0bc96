import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the app's pressed and disabled appearance. */
export function Touchable({ isDisabled = false, style, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.38 },
});
