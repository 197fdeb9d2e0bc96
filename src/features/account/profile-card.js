import { useNavigation } from '@react-navigation/native';
import { getOrganizerLimit, isPaidPlan, PLAN_NAMES } from '#domain/plans';
import { formatCount } from '#domain/text';
import { Card } from '../../common/card.js';
import { IconTile } from '../../common/icon-tile.js';
import { Row } from '../../common/row.js';
import { useAuthState } from '../../store/auth/auth-context.js';
import { useInventory, useSessionState } from '../../store/hooks.js';
import { selectOwnedOrganizers } from '../../store/selectors.js';

export function ProfileCard() {
  const navigation = useNavigation();
  const user = useAuthState(state => state.user);
  const plan = useSessionState(state => state.plan);
  const organizerCount = useInventory(selectOwnedOrganizers).length;
  return (
    <Card>
      <Row
        leading={<IconTile icon="account-outline" />}
        title={user.displayName}
        subtitle={user.email}
      />
      <Row
        icon="star-circle-outline"
        title={`${PLAN_NAMES[plan]} plan`}
        subtitle={`${organizerCount} of ${formatCount(getOrganizerLimit(plan), 'organizer')}`}
        value={isPaidPlan(plan) ? 'Manage' : 'Upgrade'}
        hasChevron
        onPress={() => navigation.navigate('Plans')}
      />
    </Card>
  );
}
