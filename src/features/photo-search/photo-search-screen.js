import { useNavigation } from '@react-navigation/native';

import { FREE_MONTHLY_PHOTO_SEARCH_LIMIT } from '#domain/plans';
import { Button, ButtonRow } from '../../common/button.js';
import { Screen } from '../../common/screen.js';
import {
  EmptyState,
  ErrorState,
  LoadingState,
  OfflineState,
} from '../../common/states.js';
import { IMAGE_SOURCES } from '../../components/photos/use-image-source.js';
import { usePhotoConsent } from '../../components/photos/use-photo-consent.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { useInventory } from '../../store/hooks.js';
import { selectItemPhotos } from '../../store/photos/photo-selectors.js';
import { DescriptorBanners } from './descriptor-banners.js';
import { SearchResults, useTextSearchAction } from './search-results.js';
import { selectDescribedPhotos, usePhotoSearch } from './use-photo-search.js';

function selectPhotoCounts(inventory) {
  return {
    photoCount: selectItemPhotos(inventory).length,
    describedCount: selectDescribedPhotos(inventory).length,
  };
}

// Returns the state that explains why no search can start, or null.
function useBlockedState(status) {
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

function SourceButtons({ isDisabled, onPress }) {
  return (
    <ButtonRow>
      {IMAGE_SOURCES.toReversed().map(({ id, label, icon }) => (
        <Button
          key={id}
          label={label}
          icon={icon}
          variant={id === 'camera' ? 'primary' : 'secondary'}
          isDisabled={isDisabled}
          onPress={() => onPress(id)}
        />
      ))}
    </ButtonRow>
  );
}

const READY_STATE = (
  <EmptyState
    icon="image-search-outline"
    title="Hold up a part"
    message="Take a picture of it to see which drawer has more. One part on a plain background works best."
  />
);

export function PhotoSearchScreen() {
  const { consent } = usePhotoConsent();
  const { status, search, startSearch } = usePhotoSearch();
  const blockedState = useBlockedState(status);
  const { isAvailable, remainingCount = null } = status.data ?? {};
  const hasSearch = !search.isIdle && search.data !== null;

  return (
    <Screen
      title="Photo search"
      subtitle={
        remainingCount !== null &&
        `${remainingCount} of ${FREE_MONTHLY_PHOTO_SEARCH_LIMIT} left this month`
      }
      hasPegboard={!hasSearch}
      toolbar={consent === 'granted' && isAvailable && <DescriptorBanners />}
      footer={
        !blockedState && (
          <SourceButtons isDisabled={search.isPending} onPress={startSearch} />
        )
      }
    >
      {hasSearch ? (
        <SearchResults search={search} />
      ) : (
        (blockedState ?? READY_STATE)
      )}
    </Screen>
  );
}
