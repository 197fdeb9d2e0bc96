import { formatCount } from '#domain/text';

function createRemovalRequest(member) {
  return { action: 'removeMembership', membershipId: member.id };
}

export function createCancelAction(member) {
  return {
    label: `Cancel invitation to ${member.email}`,
    request: createRemovalRequest(member),
    successMessage: 'Invitation cancelled',
  };
}

export function createRemoveAction(member) {
  return {
    label: `Remove ${member.displayName}`,
    request: createRemovalRequest(member),
    confirmation: {
      title: `Remove ${member.displayName}?`,
      message:
        'They keep their own organizers, and you no longer see each other’s.',
      confirmLabel: 'Remove',
    },
    successMessage: `Removed ${member.displayName}`,
  };
}

export function createLeaveAction(ownMember, otherMemberCount) {
  const request = createRemovalRequest(ownMember);
  if (ownMember.role === 'owner') {
    return {
      label: 'End household',
      request,
      confirmation: {
        title: 'End this household?',
        message: `It ends for you and ${formatCount(otherMemberCount, 'other person', 'other people')}, invitations included. Everyone keeps their own organizers.`,
        confirmLabel: 'End',
      },
      successMessage: 'Household ended',
    };
  }
  return {
    label: 'Leave household',
    request,
    confirmation: {
      title: 'Leave this household?',
      message:
        'You keep your own organizers, and you no longer see each other’s.',
      confirmLabel: 'Leave',
    },
    successMessage: 'You left the household',
  };
}
