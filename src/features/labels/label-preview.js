import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { formatCount } from '#domain/text';
import { IconButton } from '../../common/icon-button.js';
import { Text } from '../../common/text.js';
import { createThemedStyles, SPACING } from '../../common/theme.js';
import { getLabelFormat } from './label-formats.js';
import { layOutLabels } from './label-layout.js';
import { LabelPage } from './label-page.js';

export function LabelPreview({ job, font }) {
  const styles = useStyles();
  const { pageSize, pages } = useMemo(
    () => layOutLabels({ ...job, font }),
    [job, font],
  );
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);
  const lastPageIndex = pages.length - 1;
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const pageName = `Page ${pageIndex + 1} of ${pages.length}`;

  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${pageName}, ${formatCount(pages[pageIndex].length, 'label')}`}
        style={[styles.page, { aspectRatio: pageSize.width / pageSize.height }]}
      >
        <LabelPage
          format={getLabelFormat(job.formatId)}
          pageSize={pageSize}
          labelLayouts={pages[pageIndex]}
          usedCount={pageIndex === 0 ? job.startIndex : 0}
        />
      </View>
      {pages.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Previous page"
            isDisabled={pageIndex === 0}
            onPress={() => setRequestedPageIndex(pageIndex - 1)}
          />
          <Text variant="detailStrong" color="textMuted" aria-live="polite">
            {pageName}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next page"
            isDisabled={pageIndex === lastPageIndex}
            onPress={() => setRequestedPageIndex(pageIndex + 1)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { width: '100%', boxShadow: `0 0 0 1px ${colors.border}` },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    marginVertical: -SPACING.sm,
  },
}));
