import { useEffect, useState } from 'react';
import { Button } from '../../common/button.js';

const TICK_INTERVAL_MS = 1000;

/** Counts down to the epoch timestamp `enabledAt`. */
export function ResendButton({ enabledAt, onPress }) {
  const [now, setNow] = useState(Date.now);
  const remainingSeconds = Math.ceil((enabledAt - now) / 1000);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return (
    <Button
      variant="text"
      label={
        isWaiting
          ? `Send a new code in ${remainingSeconds} s`
          : 'Send a new code'
      }
      isDisabled={isWaiting}
      onPress={onPress}
    />
  );
}
