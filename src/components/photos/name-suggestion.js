import { Chip, ChipRow } from '../../common/chip.js';
import { useSession } from '../../store/hooks.js';
import { suggestItemName } from '../../store/photos/photo-search-client.js';
import { useServerQuery } from '../../store/server-hooks.js';
import { usePhotoConsent } from './use-photo-consent.js';

/** The suggestion is optional, so a failure shows nothing and is not retried. */
export function NameSuggestion({ photoUrl, onAccept }) {
  const session = useSession();
  const { consent } = usePhotoConsent();
  const { data: name } = useServerQuery({
    queryKey: ['nameSuggestion', photoUrl],
    queryFn: () => suggestItemName(session, photoUrl).catch(() => null),
    enabled: consent === 'granted',
    // Clearing the name again must not send the same photo again.
    staleTime: Infinity,
    gcTime: Infinity,
  });

  if (!name) {
    return null;
  }
  return (
    <ChipRow isInset>
      <Chip
        icon="auto-fix"
        label={`Name it “${name}”`}
        onPress={() => onAccept(name)}
      />
    </ChipRow>
  );
}
