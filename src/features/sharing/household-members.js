import partition from 'lodash/partition.js';
import { HOUSEHOLD_DISCLOSURE } from '#domain/sharing';
import { Card } from '../../common/card.js';
import { Row } from '../../common/row.js';
import { SectionCaption } from '../../common/section-caption.js';
import { Text } from '../../common/text.js';
import { useSharingAction } from '../../components/sharing/sharing-hooks.js';
import { useSession } from '../../store/hooks.js';
import {
  createCancelAction,
  createLeaveAction,
  createRemoveAction,
} from './household-actions.js';
import { PersonRow } from './person-row.js';

export function HouseholdMembers({ members }) {
  const { userId } = useSession();
  const [activeMembers, invitedMembers] = partition(members, {
    status: 'active',
  });
  const ownMember = activeMembers.find(member => member.userId === userId);
  const isOwner = ownMember.role === 'owner';

  return (
    <>
      <SectionCaption title={`Members · ${activeMembers.length}`} />
      <Card>
        {activeMembers.map(member => (
          <PersonRow
            key={member.id}
            title={
              member === ownMember
                ? `${member.displayName} (you)`
                : member.displayName
            }
            subtitle={member.email}
            isOwner={member.role === 'owner'}
            removal={
              isOwner && member !== ownMember && createRemoveAction(member)
            }
          />
        ))}
      </Card>
      <Text variant="detail" color="textMuted">
        {HOUSEHOLD_DISCLOSURE}
      </Text>
      {invitedMembers.length > 0 && (
        <>
          <SectionCaption title={`Invited · ${invitedMembers.length}`} />
          <Card>
            {invitedMembers.map(member => (
              <PersonRow
                key={member.id}
                isPending
                title={member.email}
                subtitle="Waiting for an answer"
                removal={isOwner && createCancelAction(member)}
              />
            ))}
          </Card>
        </>
      )}
      <LeaveCard {...createLeaveAction(ownMember, members.length - 1)} />
    </>
  );
}

function LeaveCard({ label, ...action }) {
  const { runAction, pendingRequest } = useSharingAction();
  return (
    <Card>
      <Row
        title={label}
        icon="exit-to-app"
        tone="danger"
        isDisabled={pendingRequest !== null}
        onPress={() => runAction(action)}
      />
    </Card>
  );
}
