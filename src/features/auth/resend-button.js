import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../common/button.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';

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

  if (isWaiting) {
    return (
      <Text color="textMuted" style={styles.countdown}>
        {`You can send a new code in ${remainingSeconds} s`}
      </Text>
    );
  }
  return <Button variant="text" label="Send a new code" onPress={onPress} />;
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: SPACING.md, textAlign: 'center' },
});
