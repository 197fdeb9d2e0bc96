import { useEffect, useState } from 'react';

/** True once `isActive` has been true for `delayMs` without interruption. */
export function useDelayedFlag(isActive, delayMs) {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [delayMs, isActive]);

  return isActive && hasElapsed;
}
