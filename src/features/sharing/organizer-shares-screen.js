import { CabinetMiniature } from '../../canvas/cabinet-miniature.js';
import { Button } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { SectionCaption } from '../../common/section-caption.js';
import { Text } from '../../common/text.js';
import { UnavailableScreen } from '../../common/unavailable-screen.js';
import { useOverlays } from '../../common/use-overlays.js';
import { EmailVerificationCard } from '../../components/email-verification-card.js';
import { useSharingQuery } from '../../components/sharing/sharing-hooks.js';
import { useInventory } from '../../store/hooks.js';
import { selectOrganizer } from '../../store/selectors.js';
import { EmailSheet } from './email-sheet.js';
import { PersonRow } from './person-row.js';
import { QueryScreen } from './query-screen.js';
import { SharingIntro } from './sharing-intro.js';

const SCREEN_TITLE = 'Share';
const GUEST_DISCLOSURE =
  'Guests can browse and search this organizer, with its items’ notes and photos. They can’t change it or see anything else of yours.';

const INTRO_POINTS = [
  {
    icon: 'eye-outline',
    title: 'View only',
    subtitle: 'Guests can browse and search it, but can’t change anything.',
  },
  {
    icon: 'lock-outline',
    title: 'Only this organizer',
    subtitle: 'Your other organizers, totals and history stay private.',
  },
  {
    icon: 'email-outline',
    title: 'Anyone with an email address',
    subtitle: 'They can sign up later, and you can stop sharing any time.',
  },
];

export function OrganizerSharesScreen({ route }) {
  const organizer = useInventory(selectOrganizer, route.params.organizerId);
  if (!organizer) {
    return (
      <UnavailableScreen
        title={SCREEN_TITLE}
        heading="Organizer not available"
      />
    );
  }
  if (organizer.role !== 'owner') {
    return (
      <UnavailableScreen
        title={SCREEN_TITLE}
        heading="Only its owner can share it"
        message="Ask them to share it from their own account."
      />
    );
  }
  return <OwnerSharesScreen organizer={organizer} />;
}

function OwnerSharesScreen({ organizer }) {
  const { showOverlay } = useOverlays();
  const query = useSharingQuery({
    action: 'listShares',
    organizerId: organizer.id,
  });

  function openEmailSheet() {
    showOverlay(EmailSheet, {
      title: `Share “${organizer.name}”`,
      message: GUEST_DISCLOSURE,
      submitLabel: 'Share',
      request: { action: 'shareOrganizer', organizerId: organizer.id },
    });
  }

  return (
    <QueryScreen
      title={SCREEN_TITLE}
      subtitle={organizer.name}
      query={query}
      offlineMessage="Connect to the internet to see or change who this is shared with."
      footer={
        <Button
          icon="account-plus-outline"
          label="Share by email"
          onPress={openEmailSheet}
        />
      }
      renderContent={({ shares }) => (
        <>
          <EmailVerificationCard />
          {shares.length > 0 ? (
            <GuestList shares={shares} />
          ) : (
            <SharingIntro
              illustration={
                <CabinetMiniature layout={organizer} width={160} height={120} />
              }
              title="Not shared yet"
              points={INTRO_POINTS}
            />
          )}
        </>
      )}
    />
  );
}

function GuestList({ shares }) {
  return (
    <>
      <SectionCaption title={`Guests · ${shares.length}`} />
      <Card>
        {shares.map(({ id, email, status }) => (
          <PersonRow
            key={id}
            isPending={status === 'pending'}
            title={email}
            subtitle={
              status === 'pending' ? 'Waiting for them to join' : 'Can view'
            }
            removal={{
              label: `Stop sharing with ${email}`,
              request: { action: 'revokeShare', shareId: id },
              confirmation: {
                title: 'Stop sharing?',
                message: `${email} will no longer see this organizer.`,
                confirmLabel: 'Stop sharing',
              },
              successMessage: `Stopped sharing with ${email}`,
            }}
          />
        ))}
      </Card>
      <Text variant="detail" color="textMuted">
        {GUEST_DISCLOSURE}
      </Text>
    </>
  );
}
