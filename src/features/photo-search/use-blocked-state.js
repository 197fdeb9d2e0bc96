import { useNavigation } from '@react-navigation/native';

import { FREE_MONTHLY_PHOTO_SEARCH_LIMIT } from '#domain/plans';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  OfflineState,
} from '../../common/states.js';
import { usePhotoConsent } from '../../components/photos/use-photo-consent.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { useInventory } from '../../store/hooks.js';
import {
  selectDescribedPhotos,
  selectItemPhotos,
} from '../../store/photos/photo-selectors.js';
import { useTextSearchAction } from './use-text-search-action.js';

function selectPhotoCounts(inventory) {
  return {
    photoCount: selectItemPhotos(inventory).length,
    describedCount: selectDescribedPhotos(inventory).length,
  };
}

/** Returns the state that explains why no search can start, or null. */
export function useBlockedState(status) {
  const navigation = useNavigation();
  const textSearchAction = useTextSearchAction();
  const { consent, requestConsent } = usePhotoConsent();
  const { photoCount, describedCount } = useInventory(selectPhotoCounts);

  if (consent !== 'granted') {
    return (
      <EmptyState
        icon="image-search-outline"
        title="Photo search is off"
        message="It sends photos to an outside AI service, so it needs your permission."
        action={{ label: 'Turn on', onPress: requestConsent }}
      />
    );
  }
  if (status.isOffline) {
    return (
      <OfflineState
        message="Photo search needs the internet. Text search works without it."
        action={textSearchAction}
      />
    );
  }
  if (status.isPending) {
    return <LoadingState />;
  }
  if (status.isLoadingError) {
    return (
      <ErrorState
        message={getErrorMessage(status.error)}
        onRetry={status.refetch}
      />
    );
  }
  if (!status.data.isAvailable) {
    return (
      <EmptyState
        icon="image-off-outline"
        title="Photo search isn’t available"
        message="You can still find anything by its name."
        action={textSearchAction}
      />
    );
  }
  if (status.data.remainingCount === 0) {
    return (
      <EmptyState
        icon="arrow-up-bold-circle-outline"
        title="No photo searches left"
        message={`You’ve used this month’s ${FREE_MONTHLY_PHOTO_SEARCH_LIMIT} free photo searches. Upgrade for unlimited photo search, or wait until next month.`}
        action={{
          label: 'See plans',
          onPress: () => navigation.navigate('Plans'),
        }}
        secondaryAction={textSearchAction}
      />
    );
  }
  if (describedCount === 0) {
    return (
      <EmptyState
        icon="camera-plus-outline"
        title="Nothing to compare with yet"
        message={
          photoCount === 0
            ? 'Photo search matches your picture against your item photos. Add a photo to an item first.'
            : 'None of your item photos is ready. A photo gets ready after its upload, if whoever added it allows photo search.'
        }
        action={textSearchAction}
      />
    );
  }
  return null;
}
