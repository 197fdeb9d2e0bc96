import { useNavigation } from '@react-navigation/native';

import { Button } from '../common/button.js';
import { IconTile } from '../common/icon-tile.js';
import { Sheet } from '../common/sheet.js';
import { Text } from '../common/text.js';
import { useOverlays } from '../common/use-overlays.js';
import { useIsShortWindow } from './use-is-short-window.js';

function UpgradePrompt({ title, message, alternativeLabel, onClose }) {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();

  function openPlans() {
    onClose(false);
    navigation.navigate('Plans');
  }

  return (
    <Sheet
      label={title}
      onClose={onClose}
      footer={
        <>
          <Button label="See plans" onPress={openPlans} />
          {Boolean(alternativeLabel) && (
            <Button
              label={alternativeLabel}
              variant="secondary"
              onPress={() => onClose(true)}
            />
          )}
          <Button
            label="Not now"
            variant="text"
            onPress={() => onClose(false)}
          />
        </>
      }
    >
      {!isShortWindow && (
        <IconTile icon="arrow-up-bold-circle-outline" size={60} />
      )}
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
}

/**
 * Returns `showUpgradePrompt({ title, message, alternativeLabel })`, which resolves
 * to true when the user chooses the optional alternative.
 */
export function useUpgradePrompt() {
  const { showOverlay } = useOverlays();
  return async options => (await showOverlay(UpgradePrompt, options)) === true;
}
