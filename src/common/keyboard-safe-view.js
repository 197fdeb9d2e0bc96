import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A full-window view whose content ends above the keyboard. Android needs the
 * padding too, because an edge-to-edge window does not resize. The negative
 * offset lets the keyboard cover the content's home bar inset.
 */
export function KeyboardSafeView(props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      {...props}
    />
  );
}
