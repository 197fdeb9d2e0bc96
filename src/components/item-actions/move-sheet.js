import { useState } from 'react';
import omit from 'lodash/omit.js';
import { formatCount } from '#domain/text';
import { Button, ButtonRow } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { formatNumber } from '../../common/formatting.js';
import { CardList } from '../../common/list.js';
import { Row } from '../../common/row.js';
import { Sheet } from '../../common/sheet.js';
import { Stepper } from '../../common/stepper.js';

/**
 * `entries` are `{ itemId, name, quantity }`. Closes with the selection: a map
 * from item id to the quantity to move, where null is the whole placement.
 */
export function MoveSheet({ sourceName, entries, onClose }) {
  const createFullSelection = () =>
    Object.fromEntries(entries.map(({ itemId }) => [itemId, null]));
  const isSingleEntry = entries.length === 1;
  const [selection, setSelection] = useState(
    isSingleEntry ? createFullSelection : {},
  );
  const selectedCount = Object.keys(selection).length;
  const isFullSelection = selectedCount === entries.length;

  const renderEntry = entry => (
    <MoveRow entry={entry} selection={selection} onChange={setSelection} />
  );

  return (
    <Sheet
      title={`Move from ${sourceName}`}
      subtitle={`${formatCount(selectedCount, 'item')} selected`}
      isScrollable={isSingleEntry}
      onClose={onClose}
      footer={
        <ButtonRow>
          {!isSingleEntry && (
            <Button
              label={isFullSelection ? 'Select none' : 'Select all'}
              variant="secondary"
              onPress={() =>
                setSelection(isFullSelection ? {} : createFullSelection())
              }
            />
          )}
          <Button
            label="Choose drawer"
            isDisabled={selectedCount === 0}
            onPress={() => onClose(selection)}
          />
        </ButtonRow>
      }
    >
      {isSingleEntry ? (
        <Card>{renderEntry(entries[0])}</Card>
      ) : (
        <CardList
          data={entries}
          keyExtractor={entry => entry.itemId}
          renderRow={renderEntry}
        />
      )}
    </Sheet>
  );
}

function MoveRow({ entry: { itemId, name, quantity }, selection, onChange }) {
  const isSelected = itemId in selection;
  const movedQuantity = selection[itemId] ?? quantity;

  function selectQuantity(value) {
    onChange({ ...selection, [itemId]: value === quantity ? null : value });
  }

  return (
    <Row
      role="checkbox"
      aria-label={name}
      aria-checked={isSelected}
      title={name}
      subtitle={
        isSelected
          ? `Leaves ${formatNumber(quantity - movedQuantity)} here`
          : `${formatNumber(quantity)} here`
      }
      icon={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
      onPress={() =>
        isSelected
          ? onChange(omit(selection, itemId))
          : selectQuantity(quantity)
      }
      trailing={
        isSelected &&
        quantity > 1 && (
          <Stepper
            label={`${name} to move`}
            value={movedQuantity}
            min={1}
            max={quantity}
            onChange={selectQuantity}
          />
        )
      }
    />
  );
}
