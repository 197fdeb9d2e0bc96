import { Fragment } from 'react';
import { Text } from 'react-native';
import { createThemedStyles } from '../../common/theme.js';

/** Inline content for a Text, whose style it inherits. `ranges` are ordered and disjoint. */
export function HighlightedText({ text, ranges, startIndex = 0 }) {
  const styles = useStyles();
  const getGapStart = rangeIndex => ranges[rangeIndex - 1]?.end ?? startIndex;
  return (
    <>
      {startIndex > 0 && '…'}
      {ranges.map(({ start, end }, rangeIndex) => (
        <Fragment key={start}>
          {text.slice(getGapStart(rangeIndex), start)}
          <Text style={styles.match}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(getGapStart(ranges.length))}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { color: colors.text, backgroundColor: colors.highlight },
}));
