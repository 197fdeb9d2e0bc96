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
 * Returns `promptAtOrganizerLimit()`, which changes nothing. It resolves to
 * `{ shouldReplaceSample }` when the user may continue, and otherwise to null.
 */
export function useOrganizerLimitPrompt() {
  const session = useSession();
  const { showMessage } = useOverlays();
  const showUpgradePrompt = useUpgradePrompt();

  return async function promptAtOrganizerLimit() {
    const usage = getOrganizerUsage(session);
    const sample = usage.replaceableSample;
    if (usage.count < usage.limit) {
      return { shouldReplaceSample: false };
    }
    if (usage.plan === 'pro' && !sample) {
      await showMessage({
        title: 'Organizer limit reached',
        message: `${describeUsage(usage)} Delete one to make room.`,
      });
      return null;
    }

    // The message names the sample, because the user may have renamed it.
    const advice = sample
      ? `Upgrade, or replace “${sample.name}”. Any items in it move to Unsorted.`
      : 'Upgrade to add another. Everything you have stays as it is.';
    const shouldReplaceSample = await showUpgradePrompt({
      title: 'Upgrade for more organizers',
      message: `${describeUsage(usage)} ${advice}`,
      alternativeLabel: sample && 'Replace the sample cabinet',
    });
    return shouldReplaceSample ? { shouldReplaceSample } : null;
  };
}

/**
 * Returns `checkOrganizerLimit()`, which resolves to true when the user may own one
 * more organizer. It can delete the sample cabinet, so call it directly before
 * adding one. `shouldReplaceSample` is the answer to an earlier prompt.
 */
export function useOrganizerLimit() {
  const session = useSession();
  const promptAtOrganizerLimit = useOrganizerLimitPrompt();

  return async function checkOrganizerLimit({ shouldReplaceSample } = {}) {
    const sample = getOrganizerUsage(session).replaceableSample;
    const isAllowed =
      (sample && shouldReplaceSample) || (await promptAtOrganizerLimit());
    if (!isAllowed) {
      return false;
    }
    return !sample || !replaceSampleOrganizer(session, sample.id).refusal;
  };
}
