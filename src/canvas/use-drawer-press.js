import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';

export const MAX_TAP_DISTANCE = 10;
const DOUBLE_TAP_TIMEOUT_MS = 280;

function getDistance(start, end) {
  return Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY);
}

/**
 * Returns press handlers with stable identities, so that memoized drawers do not
 * render again. With `onDoubleTap`, `onTap` waits for the double-tap timeout.
 */
export function useDrawerPress(callbacks) {
  const callbacksRef = useRef(callbacks);
  const pressStartRef = useRef({});
  const timeoutRef = useRef(null);

  useLayoutEffect(() => {
    callbacksRef.current = callbacks;
  });
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  const onPressIn = useCallback(({ nativeEvent: { pageX, pageY } }) => {
    pressStartRef.current = { pageX, pageY };
  }, []);

  const onPress = useCallback(({ nativeEvent }, drawer) => {
    // A panned drawer stays under the finger, so a pan can end as a press.
    if (getDistance(pressStartRef.current, nativeEvent) > MAX_TAP_DISTANCE) {
      return;
    }
    const { onTap, onDoubleTap } = callbacksRef.current;
    if (!onDoubleTap) {
      onTap(drawer);
    } else if (timeoutRef.current === null) {
      timeoutRef.current = setTimeout(() => {
        timeoutRef.current = null;
        callbacksRef.current.onTap(drawer);
      }, DOUBLE_TAP_TIMEOUT_MS);
    } else {
      clearTimeout(timeoutRef.current);
      timeoutRef.current = null;
      onDoubleTap(drawer);
    }
  }, []);

  return { onPressIn, onPress };
}
