import { useNavigation } from '@react-navigation/native';
import { Card } from '../../common/card.js';
import { Icon } from '../../common/icon.js';
import { Row } from '../../common/row.js';
import { useServices } from '../../common/services-context.js';
import { LEGAL_PAGES, useOpenWebPage } from '../../components/legal-links.js';

const WEB_PAGES = [
  ...LEGAL_PAGES,
  { title: 'How deletion works', path: '/delete-account' },
];

export function AboutCard() {
  const navigation = useNavigation();
  const { config } = useServices();
  const openWebPage = useOpenWebPage();
  return (
    <Card>
      {WEB_PAGES.map(({ title, path }) => (
        <Row
          key={path}
          role="link"
          title={title}
          accessory={<Icon name="open-in-new" size={20} color="textMuted" />}
          onPress={() => openWebPage(path)}
        />
      ))}
      <Row
        title="Open-source credits"
        hasChevron
        onPress={() => navigation.navigate('Credits')}
      />
      <Row title="Version" value={config.appVersion} />
    </Card>
  );
}
