import { Card } from '../../common/card.js';
import { Row } from '../../common/row.js';
import { ScrollScreen } from '../../common/screen.js';
import { SectionCaption } from '../../common/section-caption.js';
import { AboutCard } from './about-card.js';
import { PhotoConsentRow } from './photo-consent-row.js';
import { ProfileCard } from './profile-card.js';
import { AlertsRow, RetailerRow } from './restock-rows.js';
import { AppLockRow, TwoFactorRow } from './security-rows.js';
import { DeleteAccountRow, SignOutRow } from './session-rows.js';
import { SyncCard } from './sync-card.js';
import { ThemeRow } from './theme-row.js';

const INVENTORY_LINKS = [
  {
    title: 'Household',
    icon: 'account-multiple-outline',
    routeName: 'Household',
  },
  { title: 'Categories', icon: 'shape-outline', routeName: 'Categories' },
  { title: 'Import', icon: 'file-import-outline', routeName: 'Import' },
  { title: 'Export', icon: 'export-variant', routeName: 'Export' },
  {
    title: 'Recently deleted',
    icon: 'delete-restore',
    routeName: 'RecentlyDeleted',
  },
];

export function AccountScreen({ navigation }) {
  return (
    <ScrollScreen title="Account">
      <ProfileCard />
      <SyncCard />
      <SectionCaption title="Inventory" />
      <Card>
        {INVENTORY_LINKS.map(({ routeName, ...rowProps }) => (
          <Row
            key={routeName}
            hasChevron
            onPress={() => navigation.navigate(routeName)}
            {...rowProps}
          />
        ))}
      </Card>
      <SectionCaption title="Preferences" />
      <Card>
        <ThemeRow />
        <PhotoConsentRow />
        <AlertsRow />
        <RetailerRow />
      </Card>
      <SectionCaption title="Security" />
      <Card>
        <TwoFactorRow />
        <AppLockRow />
      </Card>
      <SectionCaption title="About" />
      <AboutCard />
      <Card>
        <SignOutRow />
        <DeleteAccountRow />
      </Card>
    </ScrollScreen>
  );
}
