import { useNavigation } from '@react-navigation/native';
import { formatCount } from '#domain/text';
import { EmptyState } from '../../common/states.js';
import { useInventory } from '../../store/hooks.js';
import { selectOrganizer } from '../../store/selectors.js';

export function NoResults({ search, photoSearchAction, onClearFilters }) {
  const navigation = useNavigation();
  const { query, filters, unfilteredCount } = search;
  const organizer = useInventory(selectOrganizer, filters.organizerId);
  const name = query.trim();
  const canAddItem = name !== '' && organizer?.role !== 'guest';
  const addAction = canAddItem && {
    label: 'Add it as a new item',
    icon: 'plus',
    onPress: () => navigation.navigate('ItemEditor', { name }),
  };
  const clearAction = { label: 'Clear filters', onPress: onClearFilters };

  if (name === '') {
    return (
      <EmptyState
        icon="filter-off-outline"
        title="No items"
        message="Nothing fits these filters."
        action={clearAction}
      />
    );
  }
  if (unfilteredCount > 0) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title="No match here"
        message={`The filters hide ${formatCount(unfilteredCount, 'item')} matching “${name}”.`}
        action={clearAction}
        secondaryAction={addAction}
      />
    );
  }
  return (
    <EmptyState
      icon="magnify-close"
      title="No match"
      message={`Nothing in your drawers matches “${name}”.`}
      action={addAction}
      secondaryAction={photoSearchAction}
    />
  );
}
