import { useController, useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { Card } from '../../../common/card.js';
import { Chip } from '../../../common/chip.js';
import { DateField } from '../../../common/date-field.js';
import { IconButton } from '../../../common/icon-button.js';
import { FormTextField } from '../../../common/text-field.js';
import { SPACING } from '../../../common/theme.js';

const TYPE_LABELS = { text: 'Text', number: 'Number', date: 'Date' };

// The numeric keypads of iOS have no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

export function CustomFieldEditor({ form, index, onRemove }) {
  const path = `customFields.${index}`;
  const valueName = `${path}.value`;
  const type = useWatch({ control: form.control, name: `${path}.type` });

  function changeType(nextType) {
    if (nextType === 'date' && type !== 'date') {
      form.setValue(valueName, '');
    }
    form.setValue(`${path}.type`, nextType);
    form.clearErrors(valueName);
  }

  return (
    <Card isPadded>
      <View style={styles.header}>
        <View style={styles.types}>
          {Object.entries(TYPE_LABELS).map(([option, label]) => (
            <Chip
              key={option}
              label={label}
              isSelected={option === type}
              onPress={() => changeType(option)}
            />
          ))}
        </View>
        <IconButton
          icon="trash-can-outline"
          label={`Remove custom field ${index + 1}`}
          color="danger"
          onPress={onRemove}
        />
      </View>
      <FormTextField
        form={form}
        name={`${path}.name`}
        nextName={type === 'date' ? undefined : valueName}
        label="Field name"
        placeholder="Such as Material or Length"
      />
      {type === 'date' ? (
        <DateValueField form={form} name={valueName} />
      ) : (
        <FormTextField
          form={form}
          name={valueName}
          label="Value"
          keyboardType={type === 'number' ? SIGNED_NUMBER_KEYBOARD : 'default'}
        />
      )}
    </Card>
  );
}

function DateValueField({ form, name }) {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <DateField
      label="Value"
      value={field.value || null}
      onChange={date => field.onChange(date ?? '')}
      error={fieldState.error?.message}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  types: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
  },
});
