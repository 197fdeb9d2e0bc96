import { getOrganizerLimit, PLAN_NAMES } from '#domain/plans';
import { formatCount } from '#domain/text';
import { useOverlays } from '../common/use-overlays.js';
import { replaceSampleOrganizer } from '../store/actions/organizers.js';
import { useSession } from '../store/hooks.js';
import { selectOwnedOrganizers } from '../store/selectors.js';
import { useUpgradePrompt } from './upgrade-prompt.js';

/** `replaceableSample` is set when deleting the sample cabinet would make room. */
function getOrganizerUsage(session) {
  const { plan } = session.store.getState();
  const organizers = selectOwnedOrganizers(session.inventory);
  const limit = getOrganizerLimit(plan);
  return {
    plan,
    limit,
    count: organizers.length,
    replaceableSample:
      organizers.length === limit
        ? organizers.find(({ isSample }) => isSample)
        : undefined,
  };
}

function describeUsage({ plan, limit, count }) {
  return `The ${PLAN_NAMES[plan]} plan includes ${formatCount(limit, 'organizer')}, and you have ${count}.`;
}

/**
 * Returns `checkOrganizerLimit()`, which resolves to true when the user may own
 * one more organizer. At the limit it shows the upgrade prompt first.
 */
export function useOrganizerLimit() {
  const session = useSession();
  const { showMessage } = useOverlays();
  const showUpgradePrompt = useUpgradePrompt();

  return async function checkOrganizerLimit() {
    const usage = getOrganizerUsage(session);
    if (usage.count < usage.limit) {
      return true;
    }
    if (usage.plan === 'pro' && !usage.replaceableSample) {
      await showMessage({
        title: 'Organizer limit reached',
        message: `${describeUsage(usage)} Delete one to make room.`,
      });
      return false;
    }

    const sample = usage.replaceableSample;
    const advice = sample
      ? 'Upgrade, or replace the sample cabinet. Any items in it move to Unsorted.'
      : 'Upgrade to add another. Everything you have stays as it is.';
    const shouldReplaceSample = await showUpgradePrompt({
      title: 'Upgrade for more organizers',
      message: `${describeUsage(usage)} ${advice}`,
      alternativeLabel: sample && 'Replace the sample cabinet',
    });
    return (
      shouldReplaceSample && !replaceSampleOrganizer(session, sample.id).refusal
    );
  };
}
