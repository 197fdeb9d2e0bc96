import { Row } from '../common/row.js';
import { Text } from '../common/text.js';
import { ItemThumbnail } from './item-thumbnail.js';
import { hasStockAlert, StockBadges } from './stock-badges.js';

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
export function ItemRow({
  item,
  title = item.name,
  leading,
  children,
  ...rowProps
}) {
  return (
    <Row
      {...rowProps}
      title={
        <Text variant="title" numberOfLines={3}>
          {title}
        </Text>
      }
      leading={
        <>
          {leading}
          <ItemThumbnail item={item} />
        </>
      }
    >
      {children ?? <DefaultDetail item={item} />}
    </Row>
  );
}
