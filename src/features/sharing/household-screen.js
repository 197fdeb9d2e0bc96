import { HOUSEHOLD_DISCLOSURE, MAX_HOUSEHOLD_SIZE } from '#domain/sharing';
import { Button } from '../../common/button.js';
import { IconTile } from '../../common/icon-tile.js';
import { useOverlays } from '../../common/use-overlays.js';
import { EmailVerificationCard } from '../../components/email-verification-card.js';
import { InvitationCards } from '../../components/sharing/invitation-cards.js';
import { useSharingQuery } from '../../components/sharing/sharing-hooks.js';
import { useSession } from '../../store/hooks.js';
import { EmailSheet } from './email-sheet.js';
import { HouseholdMembers } from './household-members.js';
import { QueryScreen } from './query-screen.js';
import { SharingIntro } from './sharing-intro.js';

const INTRO_POINTS = [
  {
    icon: 'magnify',
    title: 'Find anything in the house',
    subtitle: 'Members see, search and edit each other’s organizers.',
  },
  {
    icon: 'lock-outline',
    title: 'Yours stay yours',
    subtitle:
      'Nothing is shared until they accept. Whoever leaves keeps their own organizers.',
  },
  {
    icon: 'account-multiple-outline',
    title: 'On every plan',
    subtitle: `Up to ${MAX_HOUSEHOLD_SIZE} people. Their organizers don’t count toward your limit.`,
  },
];

const INVITE_SHEET_PROPS = {
  title: 'Invite to your household',
  message: HOUSEHOLD_DISCLOSURE,
  submitLabel: 'Send invitation',
  request: { action: 'inviteMember' },
};

function renderHousehold({ household }) {
  return (
    <>
      <EmailVerificationCard />
      <InvitationCards />
      {household?.members.length > 1 ? (
        <HouseholdMembers members={household.members} />
      ) : (
        <SharingIntro
          illustration={<IconTile icon="home-account" size={72} />}
          title="Start a household"
          points={INTRO_POINTS}
        />
      )}
    </>
  );
}

export function HouseholdScreen() {
  const { userId } = useSession();
  const { showOverlay } = useOverlays();
  const query = useSharingQuery({ action: 'getHousehold' });
  const household = query.data?.household;
  const canInvite = !household || household.ownerId === userId;

  return (
    <QueryScreen
      title="Household"
      query={query}
      offlineMessage="Connect to the internet to see or change your household."
      renderContent={renderHousehold}
      footer={
        canInvite && (
          <Button
            icon="account-plus-outline"
            label="Invite by email"
            onPress={() => showOverlay(EmailSheet, INVITE_SHEET_PROPS)}
          />
        )
      }
    />
  );
}
