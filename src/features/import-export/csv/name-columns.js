import { fitsField } from './column-content.js';
import { HEADER_RULES } from './header-rules.js';

const COMPONENT_HEADER_PATTERN = /^(designators?|footprint|package)$/;
const VALUE_HEADER_PATTERN = /^(value|val|designation|comment)$/;
const VARIANT_HEADER_PATTERN = /^(size|length|colou?r(way)?)$/;
const MIN_DISTINCT_NAME_RATIO = 0.75;

/** A list of electronic components names them by value, even a bare "220". */
function findComponentValueColumn(columns) {
  const findColumn = pattern =>
    columns.find(
      ({ headerKey, samples }) => pattern.test(headerKey) && samples.length > 0,
    );
  return (
    findColumn(COMPONENT_HEADER_PATTERN) && findColumn(VALUE_HEADER_PATTERN)
  );
}

/** Many parts lists name their items by part number alone. */
function findNameSubstitute(columns, fieldNames) {
  const findColumn = fieldName =>
    columns.find(
      column =>
        fieldNames.get(column) === fieldName &&
        fitsField(column, fieldName ?? 'name'),
    );
  return ['partNumber', undefined, 'notes'].map(findColumn).find(Boolean);
}

/** True for "Resistor, Resistor, Diode", unless the header says that these are names. */
function hasGenericNames({ headerKey, samples }) {
  const [explicitRule] = HEADER_RULES.name;
  return (
    !explicitRule.pattern.test(headerKey) &&
    new Set(samples).size < samples.length * MIN_DISTINCT_NAME_RATIO
  );
}

/** A numeric "Value" is a price. */
function isVariantColumn(column) {
  return column.headerKey === 'value'
    ? fitsField(column, 'name')
    : VARIANT_HEADER_PATTERN.test(column.headerKey);
}

/**
 * Returns the columns that form the name. A generic name is joined with its value,
 * size or color, because rows of one name would be combined into one item.
 *
 * @param fieldNames A Map from column to the field name that its header matches.
 */
export function listNameColumns(columns, fieldNames) {
  const nameColumn =
    columns.find(column => fieldNames.get(column) === 'name') ??
    findComponentValueColumn(columns) ??
    findNameSubstitute(columns, fieldNames);
  if (!nameColumn) {
    return [];
  }
  const variantColumns = hasGenericNames(nameColumn)
    ? columns.filter(isVariantColumn)
    : [];
  return [nameColumn, ...variantColumns];
}
