import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { MAX_CUSTOM_FIELD_COUNT } from '#domain/schemas';
import { Card } from '../../../common/card.js';
import { Row } from '../../../common/row.js';
import { FormTextField } from '../../../common/text-field.js';
import { CustomFieldEditor } from './custom-field-editor.js';

/** The notes and custom fields, which take no space until they are added. */
export function OptionalFields({ form }) {
  const { fields, append, remove } = useFieldArray({
    control: form.control,
    name: 'customFields',
  });
  const [hasInitialNotes] = useState(form.getValues('notes') !== '');
  const [hasNotes, setHasNotes] = useState(hasInitialNotes);
  const isAtLimit = fields.length >= MAX_CUSTOM_FIELD_COUNT;

  return (
    <>
      {hasNotes && (
        <FormTextField
          multiline
          form={form}
          name="notes"
          label="Notes"
          autoFocus={!hasInitialNotes}
        />
      )}
      {fields.map(({ id }, index) => (
        <CustomFieldEditor
          key={id}
          form={form}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      <Card>
        {!hasNotes && (
          <Row
            title="Add notes"
            icon="text-box-outline"
            tone="primary"
            onPress={() => setHasNotes(true)}
          />
        )}
        <Row
          title="Add a custom field"
          subtitle={
            isAtLimit && `An item can have up to ${MAX_CUSTOM_FIELD_COUNT}.`
          }
          icon="playlist-plus"
          tone="primary"
          isDisabled={isAtLimit}
          onPress={() => append({ name: '', type: 'text', value: '' })}
        />
      </Card>
    </>
  );
}
