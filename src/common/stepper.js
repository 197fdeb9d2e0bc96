import { useState } from 'react';
import { View } from 'react-native';
import { formatNumber } from './formatting.js';
import { IconButton } from './icon-button.js';
import { moveNoticeAwayFrom } from './notices.js';
import { createIntegerSchema } from './number-schemas.js';
import { useServices } from './services-context.js';
import { Text } from './text.js';
import { createThemedStyles, RADIUS, SIZES } from './theme.js';
import { Touchable } from './touchable.js';
import { useOverlays } from './use-overlays.js';
import { usePressRepeat } from './use-press-repeat.js';

/**
 * A typed number calls `onChange(value)`. A step calls `onStep(delta)`, or
 * `onChange` without it. A long press counts on screen and is reported as one
 * step on release, so it queues one change.
 */
export function Stepper({
  label,
  fieldLabel = 'Count',
  value,
  min = 0,
  max = Number.MAX_SAFE_INTEGER,
  onChange,
  onStep = delta => onChange(value + delta),
}) {
  const styles = useStyles();
  const { haptics } = useServices();
  const { showPrompt } = useOverlays();
  const [pendingDelta, setPendingDelta] = useState(0);
  const displayedValue = value + pendingDelta;
  const isInRange = number => number >= min && number <= max;

  function getButtonProps(delta) {
    return {
      isDisabled: delta < 0 ? value <= min : value >= max,
      onPress(event) {
        haptics.trigger('selection');
        onStep(delta);
        moveNoticeAwayFrom(event.nativeEvent.pageY);
      },
      onRepeat() {
        if (isInRange(displayedValue + delta)) {
          haptics.trigger('selection');
          setPendingDelta(pendingDelta + delta);
        }
      },
      onRelease() {
        if (pendingDelta !== 0) {
          setPendingDelta(0);
          onStep(pendingDelta);
        }
      },
    };
  }

  async function promptForValue() {
    const typedValue = await showPrompt({
      title: label,
      label: fieldLabel,
      initialValue: String(value),
      confirmLabel: 'Set',
      schema: createIntegerSchema(min, max),
      inputProps: { inputMode: 'numeric' },
    });
    if (typedValue !== undefined) {
      onChange(typedValue);
    }
  }

  return (
    <View style={styles.stepper}>
      <StepButton
        icon="minus"
        label={`Decrease ${label}`}
        {...getButtonProps(-1)}
      />
      <Touchable
        aria-label={`${label}: ${formatNumber(displayedValue)}`}
        accessibilityHint="Type a number"
        onPress={promptForValue}
        style={styles.value}
      >
        <Text variant="number" maxFontSizeMultiplier={1.6}>
          {formatNumber(displayedValue)}
        </Text>
      </Touchable>
      <StepButton
        icon="plus"
        label={`Increase ${label}`}
        {...getButtonProps(1)}
      />
    </View>
  );
}

function StepButton({ onRepeat, onRelease, ...props }) {
  return <IconButton {...props} {...usePressRepeat({ onRepeat, onRelease })} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceInset,
  },
  value: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
  },
}));
