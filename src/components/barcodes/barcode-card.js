import { useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';

import { Card } from '../../common/card.js';
import { IconButton } from '../../common/icon-button.js';
import { Row } from '../../common/row.js';
import { Text } from '../../common/text.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { useSession } from '../../store/hooks.js';
import { selectItemByBarcode } from '../../store/photos/photo-selectors.js';
import { ItemRow } from '../item-row.js';
import { ProductSourceRow } from './product-source-row.js';

function getStatusText(lookup) {
  if (lookup?.isPending) {
    return 'Looking up the product…';
  }
  if (lookup?.isError) {
    return getErrorMessage(lookup.error);
  }
  return lookup?.data === null
    ? 'No product found. Type the details below.'
    : 'Barcode';
}

/** `lookup` is the mutation that looked `barcode` up, or null when none did. */
export function BarcodeCard({ barcode, source, itemId, lookup, onRemove }) {
  const navigation = useNavigation();
  const { inventory } = useSession();
  const existingItem = useMemo(
    () => selectItemByBarcode(inventory, barcode, itemId),
    [inventory, barcode, itemId],
  );

  return (
    <Card>
      <Row
        icon="barcode"
        title={barcode}
        subtitle={getStatusText(lookup)}
        aria-live="polite"
        trailing={
          <IconButton
            icon="close"
            label="Remove barcode"
            color="textMuted"
            onPress={onRemove}
          />
        }
      />
      {lookup?.isError && (
        <Row
          icon="refresh"
          tone="primary"
          title="Look up again"
          onPress={() => lookup.mutate(barcode)}
        />
      )}
      {source && <ProductSourceRow source={source} />}
      {existingItem && (
        <ItemRow
          hasChevron
          item={existingItem}
          onPress={() =>
            navigation.push('ItemDetail', { itemId: existingItem.id })
          }
        >
          <Text variant="detailStrong" color="warning">
            Already in your inventory
          </Text>
        </ItemRow>
      )}
    </Card>
  );
}
