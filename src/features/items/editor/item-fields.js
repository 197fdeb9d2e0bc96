import { useController, useWatch } from 'react-hook-form';
import { DateField } from '../../../common/date-field.js';
import { FieldRow, ROW_FIELD_STYLE } from '../../../common/field-row.js';
import { SectionCaption } from '../../../common/section-caption.js';
import { SelectField } from '../../../common/select-field.js';
import { FormTextField } from '../../../common/text-field.js';
import { useOverlays } from '../../../common/use-overlays.js';
import { ItemCaptureSection } from '../../../components/photos/item-capture-section.js';
import { useInventory } from '../../../store/hooks.js';
import { selectCategories } from '../../../store/selectors.js';
import { CategoryPicker } from '../categories/category-picker.js';

export function CaptureSection({ form, ...props }) {
  const [name, brand, barcode, productSource, photoUrls] = useWatch({
    control: form.control,
    name: ['name', 'brand', 'barcode', 'productSource', 'photoUrls'],
  });

  function setValues(changedValues) {
    for (const [fieldName, value] of Object.entries(changedValues)) {
      form.setValue(fieldName, value, { shouldValidate: true });
    }
  }

  return (
    <ItemCaptureSection
      values={{ name, brand, barcode, productSource, photoUrls }}
      onChange={setValues}
      {...props}
    />
  );
}

export function IdentityFields({ form, shouldFocusName }) {
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="brand"
        label="Name"
        autoCorrect={false}
        autoFocus={shouldFocusName}
      />
      <FieldRow>
        <FormTextField
          form={form}
          name="brand"
          nextName="minQuantity"
          label="Brand"
          placeholder="Optional"
          autoCapitalize="words"
          autoCorrect={false}
          style={ROW_FIELD_STYLE}
        />
        <CategoryField form={form} />
      </FieldRow>
    </>
  );
}

function CategoryField({ form: { control } }) {
  const { showOverlay } = useOverlays();
  const { field } = useController({ control, name: 'categoryId' });
  const ownerId = useWatch({ control, name: 'ownerId' });
  const category = useInventory(selectCategories, ownerId).find(
    ({ id }) => id === field.value,
  );

  async function pickCategory() {
    const categoryId = await showOverlay(CategoryPicker, {
      ownerId,
      selectedId: field.value,
    });
    if (categoryId) {
      field.onChange(categoryId);
    }
  }

  return (
    <SelectField
      label="Category"
      value={category?.name}
      placeholder="None"
      onPress={pickCategory}
      onClear={() => field.onChange(null)}
      style={ROW_FIELD_STYLE}
    />
  );
}

export function AlertFields({ form }) {
  const { field } = useController({ control: form.control, name: 'expiresOn' });
  return (
    <>
      <SectionCaption title="Alerts" />
      <FieldRow>
        <FormTextField
          form={form}
          name="minQuantity"
          label="Minimum"
          placeholder="None"
          inputMode="numeric"
          style={ROW_FIELD_STYLE}
        />
        <DateField
          label="Expires"
          placeholder="Never"
          value={field.value}
          onChange={field.onChange}
          style={ROW_FIELD_STYLE}
        />
      </FieldRow>
    </>
  );
}
