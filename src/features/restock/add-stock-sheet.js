import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { MAX_QUANTITY } from '#domain/schemas';
import { Button } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { DateField } from '../../common/date-field.js';
import { formatDate, formatNumber } from '../../common/formatting.js';
import { showNotice } from '../../common/notices.js';
import { createIntegerSchema } from '../../common/number-schemas.js';
import { OptionRow } from '../../common/row.js';
import { SectionCaption } from '../../common/section-caption.js';
import { Sheet } from '../../common/sheet.js';
import { EmptyState } from '../../common/states.js';
import { FormTextField } from '../../common/text-field.js';
import { useDismissGuard } from '../../common/use-discard-guard.js';
import { getDrawerTitle } from '../../components/drawer-names.js';
import { ItemThumbnail } from '../../components/item-thumbnail.js';
import { LocationLine } from '../../components/location-line.js';
import { FindReplacementButton } from '../../components/retailers/find-replacement-button.js';
import { useInventory, useSession } from '../../store/hooks.js';
import { selectItem } from '../../store/selectors.js';
import { addStock, hasDateConflict } from './add-stock.js';

const OLD_STOCK_OPTIONS = [
  {
    value: 'separate',
    title: 'Keep as a separate item',
    subtitle: 'Old and new each keep their own date',
  },
  {
    value: 'combine',
    title: 'Combine with the new',
    subtitle: 'One item, with the earlier date',
  },
  {
    value: 'discard',
    title: 'Throw it out',
    subtitle: 'Only the new stock is counted',
  },
];

function createPurchaseSchema(item) {
  return z.looseObject({
    quantity: createIntegerSchema(1, MAX_QUANTITY),
    expiresOn: item.expiresOn
      ? z.string('Choose the date on the new pack.')
      : z.string().nullable(),
  });
}

export function AddStockSheet({ itemId, onClose }) {
  const item = useInventory(selectItem, itemId);
  if (item) {
    return <PurchaseForm item={item} onClose={onClose} />;
  }
  return (
    <Sheet title="Add stock" onClose={onClose}>
      <EmptyState
        icon="package-variant-remove"
        title="This item is gone"
        message="It was deleted or is no longer shared with you."
      />
    </Sheet>
  );
}

function PurchaseForm({ item, onClose }) {
  const session = useSession();
  const form = useForm({
    resolver: zodResolver(createPurchaseSchema(item)),
    defaultValues: {
      quantity: String(item.shortfall || 1),
      drawerId: item.placements[0].drawerId,
      expiresOn: null,
      oldStockAction: 'separate',
    },
  });
  const values = form.watch();
  const { errors, isDirty, isSubmitting } = form.formState;
  const requestDismissal = useDismissGuard(isDirty, onClose);

  function getFieldProps(name) {
    return {
      value: values[name],
      onChange: value =>
        form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
    };
  }

  const submitForm = form.handleSubmit(purchase => {
    const { refusal, undo } = addStock(session, item, purchase);
    if (!refusal) {
      onClose();
      showNotice({
        message: `Added ${formatNumber(purchase.quantity)} of ${item.name}`,
        onUndo: undo,
      });
    }
  });

  return (
    <Sheet
      title={item.name}
      subtitle={`${formatNumber(item.totalQuantity)} in stock`}
      leading={<ItemThumbnail item={item} />}
      footer={
        <Button
          label="Add stock"
          icon="plus"
          isDisabled={isSubmitting}
          onPress={() => submitForm()}
        />
      }
      onClose={requestDismissal}
    >
      <FormTextField
        form={form}
        name="quantity"
        label="Quantity bought"
        inputMode="numeric"
        selectTextOnFocus
      />
      {item.expiresOn && (
        <DateField
          label="New expiry date"
          placeholder="Choose a date"
          error={errors.expiresOn?.message}
          {...getFieldProps('expiresOn')}
        />
      )}
      {item.expiresOn &&
        values.expiresOn &&
        hasDateConflict(item, values.expiresOn) && (
          <OptionGroup
            title={`Old stock · ${formatDate(item.expiresOn)}`}
            options={OLD_STOCK_OPTIONS}
            {...getFieldProps('oldStockAction')}
          />
        )}
      <OptionGroup
        title="Goes in"
        options={item.placements.map(toDrawerOption)}
        {...getFieldProps('drawerId')}
      />
      <FindReplacementButton item={item} variant="text" />
    </Sheet>
  );
}

function toDrawerOption({ drawer, drawerId, quantity }) {
  return {
    value: drawerId,
    title: getDrawerTitle(drawer),
    subtitle: drawer && <LocationLine drawer={drawer} quantity={quantity} />,
  };
}

function OptionGroup({ title, options, value, onChange }) {
  return (
    <>
      <SectionCaption title={title} />
      <Card role="radiogroup" aria-label={title}>
        {options.map(option => (
          <OptionRow
            key={String(option.value)}
            title={option.title}
            subtitle={option.subtitle}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Card>
    </>
  );
}
