import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * A full-window view whose content ends above the keyboard, which covers only
 * the content's home bar inset. KeyboardAvoidingView is not used because it
 * ignores a keyboard that is already open when it mounts, as in a chain of forms.
 */
export function KeyboardSafeView({ style, ...props }) {
  const insets = useSafeAreaInsets();
  const keyboardTop = useKeyboardTop();
  const [height, setHeight] = useState(0);
  const paddingBottom =
    keyboardTop > 0 ? Math.max(0, height - insets.bottom - keyboardTop) : 0;
  return (
    <View
      style={[style, { paddingBottom }]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
      {...props}
    />
  );
}

/** Returns the window coordinate of the keyboard's top edge, or 0 while it is hidden. */
export function useKeyboardTop() {
  const [keyboardTop, setKeyboardTop] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().screenY : 0,
  );

  useEffect(() => {
    const handleShow = event => setKeyboardTop(event.endCoordinates.screenY);
    const handleHide = () => setKeyboardTop(0);
    const animateLayout = event => Keyboard.scheduleLayoutAnimation(event);
    // Android emits only the "did" events.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', animateLayout),
      Keyboard.addListener('keyboardWillHide', animateLayout),
      Keyboard.addListener('keyboardWillShow', handleShow),
      Keyboard.addListener('keyboardWillHide', handleHide),
      Keyboard.addListener('keyboardDidShow', handleShow),
      Keyboard.addListener('keyboardDidHide', handleHide),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return keyboardTop;
}
