import { Row } from '../../common/row.js';
import { useServices } from '../../common/services-context.js';

export function ProductSourceRow({ source }) {
  const { links } = useServices();
  return (
    <Row
      role="link"
      icon="open-in-new"
      tone="primary"
      title={`Details from ${source.name}`}
      onPress={() => links.openUrl(source.url)}
    />
  );
}
