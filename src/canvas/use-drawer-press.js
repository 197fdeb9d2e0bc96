import { useCallback, useEffect, useLayoutEffect, useRef } from 'react';

export const MAX_TAP_DISTANCE = 10;
const DOUBLE_TAP_TIMEOUT_MS = 280;

/** Returns NaN for a screen reader's press, which has no coordinates. */
function getDistance(start, end) {
  return Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY);
}

/** The two taps of a double tap can fall on either side of a drawer's edge. */
function isDoubleTap(firstTap, secondTap) {
  return (
    firstTap.drawer.id === secondTap.drawer.id ||
    getDistance(firstTap, secondTap) <= MAX_TAP_DISTANCE
  );
}

/**
 * Returns press handlers with stable identities, so that memoized drawers do not
 * render again. With `onDoubleTap`, `onTap` waits for the double-tap timeout.
 */
export function useDrawerPress(callbacks) {
  const callbacksRef = useRef(callbacks);
  const pressStartRef = useRef({});
  const pendingTapRef = useRef(null);

  useLayoutEffect(() => {
    callbacksRef.current = callbacks;
  });
  useEffect(() => () => clearTimeout(pendingTapRef.current?.timeoutId), []);

  const onPressIn = useCallback(({ nativeEvent: { pageX, pageY } }) => {
    pressStartRef.current = { pageX, pageY };
  }, []);

  const onPress = useCallback(({ nativeEvent: { pageX, pageY } }, drawer) => {
    function cancelPendingTap() {
      clearTimeout(pendingTapRef.current.timeoutId);
      pendingTapRef.current = null;
    }

    function flushPendingTap() {
      if (pendingTapRef.current) {
        callbacksRef.current.onTap(pendingTapRef.current.drawer);
        cancelPendingTap();
      }
    }

    const tap = { drawer, pageX, pageY };
    // A panned drawer stays under the finger, so a pan can end as a press.
    if (getDistance(pressStartRef.current, tap) > MAX_TAP_DISTANCE) {
      return;
    }
    const { onTap, onDoubleTap } = callbacksRef.current;
    if (!onDoubleTap) {
      onTap(drawer);
    } else if (
      pendingTapRef.current &&
      isDoubleTap(pendingTapRef.current, tap)
    ) {
      cancelPendingTap();
      onDoubleTap(drawer);
    } else {
      flushPendingTap();
      const timeoutId = setTimeout(flushPendingTap, DOUBLE_TAP_TIMEOUT_MS);
      pendingTapRef.current = { ...tap, timeoutId };
    }
  }, []);

  return { onPressIn, onPress };
}
