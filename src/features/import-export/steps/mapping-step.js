import { StyleSheet, View } from 'react-native';
import uniq from 'lodash/uniq.js';
import { formatCount } from '#domain/text';
import { Badge } from '../../../common/badge.js';
import { Banner, ErrorBanner } from '../../../common/banner.js';
import { Button } from '../../../common/button.js';
import { Card } from '../../../common/card.js';
import { CardList } from '../../../common/list.js';
import { Row, SwitchRow } from '../../../common/row.js';
import { Screen } from '../../../common/screen.js';
import { SectionCaption } from '../../../common/section-caption.js';
import { Text } from '../../../common/text.js';
import { useOverlays } from '../../../common/use-overlays.js';
import {
  assignField,
  CUSTOM_FIELD,
  listColumns,
  setCustomFieldsEnabled,
  suggestMapping,
} from '../csv/column-mapping.js';
import { listDataRecords } from '../csv/csv-table.js';
import { truncateEnd } from '../text-limits.js';
import {
  FIELD_OPTION_GROUPS,
  getColumnTitle,
  getFieldLabel,
} from './field-options.js';

const VISIBLE_SAMPLE_COUNT = 3;
const MAX_SAMPLE_LENGTH = 48;

function formatSamples({ samples }) {
  const texts = uniq(samples)
    .slice(0, VISIBLE_SAMPLE_COUNT)
    .map(text => truncateEnd(text, MAX_SAMPLE_LENGTH));
  return texts.join(' · ') || 'Empty';
}

function hasField(mapping, fieldName) {
  return listColumns(mapping, fieldName).length > 0;
}

function FieldBadge({ fieldName }) {
  const label = getFieldLabel(fieldName);
  if (fieldName === null) {
    return (
      <Text variant="label" color="textMuted">
        {label}
      </Text>
    );
  }
  const tone = fieldName === CUSTOM_FIELD ? 'neutral' : 'inverse';
  return <Badge label={label} tone={tone} style={styles.badge} />;
}

function ColumnRow({ column, onFieldChange }) {
  const { showActionSheet } = useOverlays();
  const title = getColumnTitle(column);

  function chooseField() {
    showActionSheet({
      title,
      subtitle: formatSamples(column),
      groups: FIELD_OPTION_GROUPS.map(options =>
        options.map(({ fieldName, ...action }) => ({
          ...action,
          isSelected: fieldName === column.fieldName,
          onPress: () => onFieldChange(fieldName),
        })),
      ),
    });
  }

  return (
    <Row
      hasChevron
      title={title}
      aria-label={`${title}: ${getFieldLabel(column.fieldName)}`}
      accessibilityHint={formatSamples(column)}
      accessory={<FieldBadge fieldName={column.fieldName} />}
      onPress={chooseField}
    >
      <Text variant="detail" color="textMuted" numberOfLines={2}>
        {formatSamples(column)}
      </Text>
    </Row>
  );
}

function MappingHeader({ table, mapping, onChange }) {
  const rowCount = listDataRecords(table, mapping.hasHeader).length;
  return (
    <View>
      <Card>
        <SwitchRow
          title="File has a header row"
          value={mapping.hasHeader}
          onValueChange={hasHeader =>
            onChange(suggestMapping(table, hasHeader))
          }
        />
        {(hasField(mapping, CUSTOM_FIELD) || hasField(mapping, null)) && (
          <SwitchRow
            title="Keep other columns"
            subtitle="As custom fields"
            value={hasField(mapping, CUSTOM_FIELD)}
            onValueChange={isEnabled =>
              onChange(setCustomFieldsEnabled(mapping, isEnabled))
            }
          />
        )}
      </Card>
      <SectionCaption
        isInList
        title="Tap a column to change it"
        trailing={formatCount(rowCount, 'row')}
      />
    </View>
  );
}

function MappingHint({ mapping }) {
  if (!hasField(mapping, 'name')) {
    return (
      <ErrorBanner message="Tap the column that holds the item names and choose Name." />
    );
  }
  return (
    !hasField(mapping, 'quantity') && (
      <Banner
        isInset
        icon="information-outline"
        message="No column is the quantity, so each row counts as 1."
      />
    )
  );
}

export function MappingStep({
  table,
  mapping,
  isPreparing,
  onChange,
  onContinue,
  ...screenProps
}) {
  return (
    <Screen
      title="Match columns"
      {...screenProps}
      footer={
        <>
          <MappingHint mapping={mapping} />
          <Button
            label="Continue"
            isDisabled={!hasField(mapping, 'name')}
            isLoading={isPreparing}
            onPress={onContinue}
          />
        </>
      }
    >
      <CardList
        data={mapping.columns}
        keyExtractor={column => String(column.index)}
        ListHeaderComponent={
          <MappingHeader table={table} mapping={mapping} onChange={onChange} />
        }
        renderRow={column => (
          <ColumnRow
            column={column}
            onFieldChange={fieldName =>
              onChange(assignField(mapping, column.index, fieldName))
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center' } });
