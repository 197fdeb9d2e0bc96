import { Text } from '../../common/text.js';
import {
  createSearchDocument,
  listSecondaryFields,
} from '../../store/search/document-fields.js';
import { HighlightedText } from './highlighted-text.js';

const MAX_LEADING_CHARACTER_COUNT = 12;

/** Explains a result whose name does not match by showing the first field that does. */
export function MatchedField({ item, findMatchRanges }) {
  const field = listSecondaryFields(createSearchDocument(item)).find(
    ({ text }) => findMatchRanges(text).length > 0,
  );
  if (!field) {
    return null;
  }
  const text = field.text.replace(/\s/g, ' ');
  const ranges = findMatchRanges(field.text);
  const startIndex =
    text.lastIndexOf(' ', ranges[0].start - MAX_LEADING_CHARACTER_COUNT) + 1;
  return (
    <Text variant="detail" color="textMuted" numberOfLines={2}>
      {`${field.label}: `}
      <HighlightedText text={text} ranges={ranges} startIndex={startIndex} />
    </Text>
  );
}
