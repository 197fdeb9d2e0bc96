import { StyleSheet, View } from 'react-native';
import { HOUSEHOLD_DISCLOSURE } from '#domain/sharing';
import { Button, ButtonRow } from '../../common/button.js';
import { Card } from '../../common/card.js';
import { IconTile } from '../../common/icon-tile.js';
import { useServices } from '../../common/services-context.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';
import { useAuthState } from '../../store/auth/auth-context.js';
import { useSessionState } from '../../store/hooks.js';
import { useServerQuery } from '../../store/server-hooks.js';
import { useSharingAction } from './sharing-hooks.js';

/**
 * Claims what was sent to the user's address before it was verified. The result
 * arrives through the access document, so one success per credential is enough.
 */
function useInvitationClaim() {
  const { backend } = useServices();
  const isEmailVerified = useAuthState(state =>
    Boolean(state.user?.isEmailVerified),
  );
  const credentialVersion = useAuthState(state => state.credentialVersion);
  useServerQuery({
    queryKey: ['claimInvitations', credentialVersion],
    queryFn: () =>
      backend.callFunction('sharing', { action: 'claimInvitations' }),
    enabled: isEmailVerified,
    staleTime: Infinity,
  });
}

/** One card for each open household invitation. */
export function InvitationCards() {
  const invitations = useSessionState(state => state.access.invitations);
  useInvitationClaim();
  return invitations.map(invitation => (
    <InvitationCard key={invitation.membershipId} {...invitation} />
  ));
}

function InvitationCard({ membershipId, inviter }) {
  const { runAction, pendingRequest } = useSharingAction();
  const isAccepting = pendingRequest?.action === 'acceptInvitation';
  const isDeclining = pendingRequest?.action === 'removeMembership';

  const acceptInvitation = () =>
    runAction({
      request: { action: 'acceptInvitation', membershipId },
      successMessage: `You joined ${inviter.displayName}’s household`,
    });
  const declineInvitation = () =>
    runAction({
      request: { action: 'removeMembership', membershipId },
      successMessage: 'Invitation declined',
    });

  return (
    <Card isPadded>
      <View style={styles.heading}>
        <IconTile icon="home-account" size={44} />
        <View style={styles.headingTexts}>
          <Text variant="title" role="heading">
            {`Join ${inviter.displayName}’s household?`}
          </Text>
          <Text variant="detail" color="textMuted">
            {`Invited by ${inviter.email}`}
          </Text>
        </View>
      </View>
      <Text variant="detail">{HOUSEHOLD_DISCLOSURE}</Text>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Decline"
          isLoading={isDeclining}
          isDisabled={isAccepting}
          onPress={declineInvitation}
        />
        <Button
          variant="secondary"
          icon="check"
          label="Accept"
          isLoading={isAccepting}
          isDisabled={isDeclining}
          onPress={acceptInvitation}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headingTexts: { flex: 1 },
});
