import { useMemo, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { formatCount } from '#domain/text';
import { Button } from '../../common/button.js';
import { IconButton } from '../../common/icon-button.js';
import { Sheet } from '../../common/sheet.js';
import { Text } from '../../common/text.js';
import { createThemedStyles, SPACING } from '../../common/theme.js';
import { Touchable } from '../../common/touchable.js';
import { useOverlays } from '../../common/use-overlays.js';
import { getLabelFormat } from './label-formats.js';
import { layOutLabels } from './label-layout.js';
import { LabelPage } from './label-page.js';

// The header, the formats, the first two options and the footer stay visible with the page.
const RESERVED_WINDOW_HEIGHT = 440;
const MIN_PAGE_HEIGHT = 220;

function EnlargedPageSheet({ title, pageProps, onClose }) {
  return (
    <Sheet
      title={title}
      subtitle="Swipe to see the whole page."
      footer={<Button label="Done" onPress={() => onClose()} />}
      onClose={onClose}
    >
      <ScrollView horizontal>
        <View style={pageProps.pageSize}>
          <LabelPage {...pageProps} />
        </View>
      </ScrollView>
    </Sheet>
  );
}

export function LabelPreview({ job, font }) {
  const styles = useStyles();
  const { showOverlay } = useOverlays();
  const maxHeight = Math.max(
    useWindowDimensions().height - RESERVED_WINDOW_HEIGHT,
    MIN_PAGE_HEIGHT,
  );
  const { pageSize, pages } = useMemo(
    () => layOutLabels({ ...job, font }),
    [job, font],
  );
  const [requestedPageIndex, setRequestedPageIndex] = useState(0);

  const lastPageIndex = pages.length - 1;
  const pageIndex = Math.min(requestedPageIndex, lastPageIndex);
  const title = `Page ${pageIndex + 1} of ${pages.length}`;
  const aspectRatio = pageSize.width / pageSize.height;
  const pageProps = {
    format: getLabelFormat(job.formatId),
    pageSize,
    labelLayouts: pages[pageIndex],
    usedCount: pageIndex === 0 ? job.startIndex : 0,
  };

  return (
    <>
      <Touchable
        aria-label={`${title}, ${formatCount(pages[pageIndex].length, 'label')}`}
        accessibilityHint="Enlarges the page"
        onPress={() => showOverlay(EnlargedPageSheet, { title, pageProps })}
        style={[styles.page, { maxWidth: maxHeight * aspectRatio }]}
      >
        <View style={{ aspectRatio }}>
          <LabelPage {...pageProps} />
        </View>
      </Touchable>
      {pages.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Previous page"
            isDisabled={pageIndex === 0}
            onPress={() => setRequestedPageIndex(pageIndex - 1)}
          />
          <Text
            variant="detailStrong"
            color="textMuted"
            accessibilityLiveRegion="polite"
          >
            {title}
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
  page: {
    alignSelf: 'center',
    width: '100%',
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    marginVertical: -SPACING.md,
  },
}));
