import { useState } from 'react';
import { Keyboard } from 'react-native';
import { MAX_ITEM_NAME_LENGTH } from '#domain/schemas';
import { IconButton } from '../../common/icon-button.js';
import { Screen } from '../../common/screen.js';
import { SearchField } from '../../common/search-field.js';
import { LoadingState } from '../../common/states.js';
import { FilterChips } from './filter-chips.js';
import { NoResults } from './no-results.js';
import { RecentSearches } from './recent-searches.js';
import { ResultList } from './result-list.js';
import { EMPTY_FILTERS } from './search-filters.js';
import { useFilteredSearch } from './use-filtered-search.js';
import { usePhotoSearchAction } from './use-photo-search-action.js';
import { useRecentSearches } from './use-recent-searches.js';

export function SearchScreen({ navigation, route }) {
  const { organizerId = null, shouldStartPhotoSearch } = route.params ?? {};
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState({ ...EMPTY_FILTERS, organizerId });
  const search = useFilteredSearch(query, filters);
  const { addRecentQuery } = useRecentSearches();
  const photoSearchAction = usePhotoSearchAction(shouldStartPhotoSearch);

  function openResult(itemId, drawer) {
    Keyboard.dismiss();
    addRecentQuery(query);
    if (drawer) {
      navigation.navigate('Organizer', {
        organizerId: drawer.organizerId,
        drawerId: drawer.id,
        itemId,
      });
    } else {
      navigation.navigate('ItemDetail', { itemId });
    }
  }

  function renderBody() {
    if (search.isIdle) {
      return (
        <RecentSearches
          photoSearchAction={photoSearchAction}
          onSelect={setQuery}
        />
      );
    }
    if (search.itemIds.length > 0) {
      return (
        <ResultList
          search={search}
          photoSearchAction={photoSearchAction}
          onOpen={openResult}
        />
      );
    }
    if (search.isLoading) {
      return <LoadingState message="Looking through your drawers…" />;
    }
    return (
      <NoResults
        search={search}
        photoSearchAction={photoSearchAction}
        onClearFilters={() => setFilters(EMPTY_FILTERS)}
      />
    );
  }

  return (
    <Screen
      title="Search"
      headerContent={
        <SearchField
          placeholder="Find an item"
          autoFocus={navigation.isFocused() && !shouldStartPhotoSearch}
          maxLength={MAX_ITEM_NAME_LENGTH}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => addRecentQuery(query)}
          trailing={
            photoSearchAction && (
              <IconButton
                icon={photoSearchAction.icon}
                label="Photo search"
                onPress={photoSearchAction.onPress}
              />
            )
          }
        />
      }
    >
      <FilterChips filters={filters} onChange={setFilters} />
      {renderBody()}
    </Screen>
  );
}
