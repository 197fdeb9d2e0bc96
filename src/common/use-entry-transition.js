import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from './theme.js';

/**
 * Returns a shared value that animates from `from` to `to` on mount. Unlike an
 * `entering` animation it never hides the view, so a field in it can take focus.
 */
export function useEntryTransition(from, to) {
  const value = useSharedValue(from);
  useEffect(() => {
    value.set(withTiming(to, { duration: ANIMATION_DURATION_MS }));
  }, [value, to]);
  return value;
}
