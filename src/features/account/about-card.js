import { useNavigation } from '@react-navigation/native';
import { Card } from '../../common/card.js';
import { Icon } from '../../common/icon.js';
import { Row } from '../../common/row.js';
import { useServices } from '../../common/services-context.js';

const WEB_PAGES = [
  { title: 'Privacy policy', path: 'privacy' },
  { title: 'Terms of use', path: 'terms' },
  { title: 'How deletion works', path: 'delete-account' },
];

export function AboutCard() {
  const navigation = useNavigation();
  const { config, links } = useServices();
  return (
    <Card>
      {WEB_PAGES.map(({ title, path }) => (
        <Row
          key={path}
          role="link"
          title={title}
          accessory={<Icon name="open-in-new" size={20} color="textMuted" />}
          onPress={() => links.openUrl(`https://${config.linkHost}/${path}`)}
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
