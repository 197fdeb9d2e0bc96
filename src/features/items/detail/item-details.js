import { Card } from '../../../common/card.js';
import { formatDate, formatNumberInput } from '../../../common/formatting.js';
import { DetailRow } from '../../../common/row.js';
import { SectionCaption } from '../../../common/section-caption.js';
import { Text } from '../../../common/text.js';
import { ProductSourceRow } from '../../../components/barcodes/product-source-row.js';
import { listCustomFields } from '../custom-fields.js';

// A custom number can be a year or a part number, so its digits are not grouped.
const VALUE_FORMATTERS = {
  text: text => text,
  number: formatNumberInput,
  date: formatDate,
};

export function ItemDetails({ item }) {
  const details = [
    item.expiresOn && { name: 'Expires', type: 'date', value: item.expiresOn },
    item.barcode && { name: 'Barcode', type: 'text', value: item.barcode },
    ...listCustomFields(item.customFields),
  ].filter(Boolean);

  return (
    <>
      {(details.length > 0 || item.productSource) && (
        <>
          <SectionCaption title="Details" />
          <Card>
            {details.map(({ name, type, value }, index) => (
              <DetailRow
                key={index}
                label={name}
                value={VALUE_FORMATTERS[type](value)}
              />
            ))}
            {item.productSource && (
              <ProductSourceRow source={item.productSource} />
            )}
          </Card>
        </>
      )}
      {item.notes && (
        <>
          <SectionCaption title="Notes" />
          <Card isPadded>
            <Text selectable>{item.notes}</Text>
          </Card>
        </>
      )}
    </>
  );
}
