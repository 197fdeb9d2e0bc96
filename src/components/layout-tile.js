import { StyleSheet, useWindowDimensions, View } from 'react-native';
import clamp from 'lodash/clamp.js';

import { CabinetMiniature } from '../canvas/cabinet-miniature.js';
import { Pegboard } from '../common/pegboard.js';
import { Text } from '../common/text.js';
import { createThemedStyles, RADIUS, SIZES, SPACING } from '../common/theme.js';
import { Touchable } from '../common/touchable.js';
import { PhotoImage } from './photos/photo-image.js';

const MIN_TILE_WIDTH = 136;
const MAX_COLUMN_COUNT = 3;
const PICTURE_HEIGHT = 124;
const PICTURE_PADDING = 11;

/** Large text lowers the column count, so that titles keep their room. */
export function useTileMetrics() {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth =
    Math.min(width, SIZES.maxContentWidth) - 2 * SPACING.lg + SPACING.md;
  const fittingCount = Math.floor(
    rowWidth / (MIN_TILE_WIDTH * fontScale + SPACING.md),
  );
  const columnCount = clamp(fittingCount, 1, MAX_COLUMN_COUNT);
  return {
    columnCount,
    tileWidth: Math.floor(rowWidth / columnCount - SPACING.md),
  };
}

export function TileGrid({ style, children }) {
  const styles = useStyles();
  return <View style={[styles.grid, style]}>{children}</View>;
}

/**
 * A card with a photo or the miniature of `layout`, and `children` drawn over it.
 * `action` is a sibling of the pressable area, so screen readers reach it.
 */
export function LayoutTile({
  layout,
  photoUrl,
  title,
  detail,
  action,
  children,
  ...pressableProps
}) {
  const styles = useStyles();
  const { tileWidth } = useTileMetrics();
  const miniature = (
    <CabinetMiniature
      layout={layout}
      width={tileWidth - 2 * SPACING.lg}
      height={PICTURE_HEIGHT - 2 * PICTURE_PADDING}
    />
  );
  return (
    <View style={[styles.tile, { width: tileWidth }]}>
      <Touchable style={styles.pressable} {...pressableProps}>
        <Pegboard style={styles.picture}>
          {photoUrl ? (
            <PhotoImage
              url={photoUrl}
              fallback={miniature}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            miniature
          )}
          {children}
        </Pegboard>
        <View style={styles.texts}>
          <Text variant="title" numberOfLines={2}>
            {title}
          </Text>
          <Text
            variant="detail"
            color="textMuted"
            style={action && styles.detailBesideAction}
          >
            {detail}
          </Text>
        </View>
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  pressable: { flexGrow: 1 },
  picture: {
    alignItems: 'center',
    justifyContent: 'center',
    height: PICTURE_HEIGHT,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { padding: SPACING.md, paddingTop: 10 },
  detailBesideAction: { marginRight: 20 },
  action: { position: 'absolute', right: 0, bottom: 0 },
}));
