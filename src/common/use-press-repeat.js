import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 90;

/** Returns Pressable props that call `onRepeat` at intervals during a long press, then `onRelease`. */
export function usePressRepeat({ onRepeat, onRelease }) {
  const [isHeld, setIsHeld] = useState(false);
  const handleInterval = useEffectEvent(onRepeat);

  useEffect(() => {
    if (!isHeld) {
      return undefined;
    }
    const intervalId = setInterval(() => handleInterval(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onLongPress() {
      setIsHeld(true);
      onRepeat();
    },
    onPressOut() {
      setIsHeld(false);
      onRelease();
    },
  };
}
