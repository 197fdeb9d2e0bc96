import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { EXPIRY_WARNING_DAY_COUNT } from '#domain/stock';
import { CardCell } from '../../common/card.js';
import { formatNumber } from '../../common/formatting.js';
import { List } from '../../common/list.js';
import { showNotice } from '../../common/notices.js';
import { Screen } from '../../common/screen.js';
import { SectionCaption } from '../../common/section-caption.js';
import { EmptyState, LoadingState } from '../../common/states.js';
import {
  useInventory,
  useSession,
  useSessionState,
} from '../../store/hooks.js';
import { selectRestockLists } from '../../store/selectors.js';
import { RestockRow } from './restock-row.js';
import { listRestockSections } from './restock-sections.js';
import { formatRestockText } from './restock-text.js';

function listSectionCells({ kind, title, itemIds }) {
  return [
    {
      type: 'caption',
      key: kind,
      title: `${title} · ${formatNumber(itemIds.length)}`,
    },
    ...itemIds.map((itemId, index) => ({
      type: kind,
      key: `${kind}-${itemId}`,
      itemId,
      isFirst: index === 0,
      isLast: index === itemIds.length - 1,
    })),
  ];
}

function renderCell({ item: cell }) {
  if (cell.type === 'caption') {
    return <SectionCaption title={cell.title} isInList />;
  }
  return (
    <CardCell isFirst={cell.isFirst} isLast={cell.isLast}>
      <RestockRow itemId={cell.itemId} kind={cell.type} />
    </CardCell>
  );
}

export function RestockScreen() {
  const { inventory, services } = useSession();
  const lists = useInventory(selectRestockLists);
  const sections = useMemo(() => listRestockSections(lists), [lists]);

  async function shareList() {
    try {
      await services.share.shareText({
        title: 'Restock list',
        text: formatRestockText(inventory, sections),
      });
    } catch {
      showNotice({
        message: 'Couldn’t share the list. Try again.',
        tone: 'danger',
      });
    }
  }

  return (
    <Screen
      title="Restock & Expiry"
      actions={[
        sections.length > 0 && {
          label: 'Share list',
          icon: 'share-variant-outline',
          onPress: shareList,
        },
      ]}
    >
      <RestockList sections={sections} />
    </Screen>
  );
}

function RestockList({ sections }) {
  const hasSynced = useSessionState(state => state.hasSynced);
  const cells = useMemo(() => sections.flatMap(listSectionCells), [sections]);

  if (cells.length > 0) {
    return (
      <List
        data={cells}
        renderItem={renderCell}
        keyExtractor={cell => cell.key}
        getItemType={cell => cell.type}
        contentContainerStyle={styles.list}
      />
    );
  }
  if (!hasSynced) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon="cart-check"
      title="Nothing to restock"
      message={`Give an item a minimum or an expiry date, and it shows up here when it runs low or has ${EXPIRY_WARNING_DAY_COUNT} days left.`}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingTop: 0 } });
