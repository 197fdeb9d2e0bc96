import { formatDate, formatNumber } from '../../common/formatting.js';
import { selectItem } from '../../store/selectors.js';

export function formatStockLevel({ totalQuantity, minQuantity }) {
  return `${formatNumber(totalQuantity)} of ${formatNumber(minQuantity)}`;
}

function formatItemLine(item, kind) {
  const name = item.brand ? `${item.name} (${item.brand})` : item.name;
  const detail =
    kind === 'low'
      ? `buy ${formatNumber(item.shortfall)}, have ${formatStockLevel(item)}`
      : formatDate(item.expiresOn);
  return `• ${name}: ${detail}`;
}

export function formatRestockText(inventory, sections) {
  return sections
    .map(({ kind, title, itemIds }) =>
      [
        title,
        ...itemIds.map(itemId =>
          formatItemLine(selectItem(inventory, itemId), kind),
        ),
      ].join('\n'),
    )
    .join('\n\n');
}
