import { getOrganizerLimit, PLAN_NAMES } from '#domain/plans';
import { formatCount } from '#domain/text';
import { Banner } from '../../common/banner.js';
import { Card } from '../../common/card.js';
import { Row } from '../../common/row.js';
import { useInventory } from '../../store/hooks.js';
import { selectOwnedOrganizers } from '../../store/selectors.js';
import { describeSubscription } from './plan-text.js';

export function CurrentPlan({ plan, subscription }) {
  const organizerCount = useInventory(selectOwnedOrganizers).length;
  const organizerLimit = getOrganizerLimit(plan);
  const details = [
    `${organizerCount} of ${formatCount(organizerLimit, 'organizer')}`,
    subscription && describeSubscription(subscription),
  ];
  return (
    <>
      <Card>
        <Row
          icon="star-circle-outline"
          title={`You’re on ${PLAN_NAMES[plan]}`}
          subtitle={details.filter(Boolean).join('\n')}
        />
      </Card>
      {organizerCount > organizerLimit && (
        <Banner
          isInset
          tone="warning"
          icon="information-outline"
          message={`You have more organizers than ${PLAN_NAMES[plan]} includes. They all keep working, but you can’t add another.`}
        />
      )}
    </>
  );
}
