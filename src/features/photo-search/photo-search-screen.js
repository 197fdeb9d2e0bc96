import { FREE_MONTHLY_PHOTO_SEARCH_LIMIT } from '#domain/plans';
import { Button, ButtonRow } from '../../common/button.js';
import { Screen } from '../../common/screen.js';
import { IMAGE_SOURCES } from '../../components/photos/use-image-source.js';
import { usePhotoConsent } from '../../components/photos/use-photo-consent.js';
import { DescriptorBanners } from './descriptor-banners.js';
import { Introduction } from './introduction.js';
import { SearchResults } from './search-results.js';
import { useBlockedState } from './use-blocked-state.js';
import { usePhotoSearch } from './use-photo-search.js';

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

export function PhotoSearchScreen() {
  const { consent } = usePhotoConsent();
  const { status, search, startSearch } = usePhotoSearch();
  const blockedState = useBlockedState(status);
  const { isAvailable, remainingCount = null } = status.data ?? {};
  const hasSearch = !search.isIdle && search.data !== null;

  function renderFooter() {
    if (!blockedState) {
      return (
        <SourceButtons isDisabled={search.isPending} onPress={startSearch} />
      );
    }
    // The results hide blockedState, as after the last search of the quota.
    return hasSearch && <Button label="New search" onPress={search.reset} />;
  }

  return (
    <Screen
      title="Photo search"
      subtitle={
        remainingCount !== null &&
        `${remainingCount} of ${FREE_MONTHLY_PHOTO_SEARCH_LIMIT} left this month`
      }
      hasPegboard={!hasSearch && !blockedState}
      toolbar={consent === 'granted' && isAvailable && <DescriptorBanners />}
      footer={renderFooter()}
    >
      {hasSearch ? (
        <SearchResults search={search} />
      ) : (
        (blockedState ?? <Introduction />)
      )}
    </Screen>
  );
}
