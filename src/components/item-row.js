import { useWindowDimensions } from 'react-native';

import { Row } from '../common/row.js';
import { Text } from '../common/text.js';
import { ItemThumbnail } from './item-thumbnail.js';
import { hasStockAlert, StockBadges } from './stock-badges.js';

// In a narrower window, a thumbnail would push `trailing` to a second line.
const MIN_THUMBNAIL_WINDOW_WIDTH = 360;

function DefaultDetail({ item }) {
  if (hasStockAlert(item)) {
    return <StockBadges item={item} />;
  }
  if (!item.brand) {
    return null;
  }
  return (
    <Text variant="detail" color="textMuted" numberOfLines={1}>
      {item.brand}
    </Text>
  );
}

/** `children` replace the default detail: the stock badges, or else the brand. */
export function ItemRow({ item, title = item.name, children, ...rowProps }) {
  const { width } = useWindowDimensions();
  const hasThumbnail =
    !rowProps.trailing || width >= MIN_THUMBNAIL_WINDOW_WIDTH;
  return (
    <Row
      {...rowProps}
      title={
        <Text variant="title" numberOfLines={3}>
          {title}
        </Text>
      }
      leading={hasThumbnail && <ItemThumbnail item={item} />}
    >
      {children ?? <DefaultDetail item={item} />}
    </Row>
  );
}
