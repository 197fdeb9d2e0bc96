import { useIsFocused, useNavigation } from '@react-navigation/native';
import { Screen } from './screen.js';
import { EmptyState } from './states.js';

/** Replaces a screen whose record was deleted or is no longer shared with the user. */
export function UnavailableScreen({
  title,
  heading,
  message = 'It was deleted, or it is no longer shared with you.',
}) {
  const navigation = useNavigation();
  // A screen that closes after the user's own delete must not flash the message.
  const isFocused = useIsFocused();
  return (
    <Screen title={title}>
      {isFocused && (
        <EmptyState
          icon="archive-off-outline"
          title={heading}
          message={message}
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      )}
    </Screen>
  );
}
