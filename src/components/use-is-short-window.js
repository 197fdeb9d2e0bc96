import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_HEIGHT = 720;

/** True on small phones, and with large text, where a screen must save height. */
export function useIsShortWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
}
