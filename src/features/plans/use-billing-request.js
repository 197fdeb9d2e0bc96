import { useServices } from '../../common/services-context.js';
import {
  buyProduct,
  restoreSubscription,
} from '../../store/billing/purchases.js';
import { getErrorMessage } from '../../store/error-messages.js';
import { useServerMutation } from '../../store/server-hooks.js';

const SUCCESS = { tone: 'success', icon: 'check-circle-outline' };
const WAITING = { tone: 'warning', icon: 'clock-outline' };
const NEUTRAL = { tone: 'neutral', icon: 'information-outline' };
const FAILURE = { tone: 'danger', icon: 'alert-circle-outline' };

const BANNERS_BY_OUTCOME = {
  purchased: { ...SUCCESS, message: 'Thank you! Your new plan is active.' },
  deferred: {
    ...SUCCESS,
    message: 'Done. Your plan changes at the next renewal.',
  },
  restored: { ...SUCCESS, message: 'Your subscription is restored.' },
  pending: {
    ...WAITING,
    message:
      'Your purchase is waiting for approval or payment. The plan starts as soon as the store confirms it.',
  },
  unconfirmed: {
    ...WAITING,
    message:
      'We couldn’t confirm your purchase yet and will keep trying. There’s no need to buy again.',
  },
  cancelled: {
    ...NEUTRAL,
    message: 'Purchase cancelled. You weren’t charged.',
  },
  'nothing-to-restore': {
    ...NEUTRAL,
    message: 'This store account has no active subscription.',
  },
  'other-account': {
    ...FAILURE,
    message:
      'This subscription belongs to another Drawerdex account. Sign in to that account to use it.',
  },
};
const WAITING_OUTCOMES = ['pending', 'unconfirmed'];

function getFailureBanner(error) {
  const message =
    error.code === 'store-error'
      ? 'The store couldn’t complete this. Check your store account and payment method, then try again.'
      : getErrorMessage(error);
  return { ...FAILURE, message };
}

/** Runs one purchase or restore at a time. `banner` holds the Banner props of its outcome. */
export function useBillingRequest(subscription) {
  const services = useServices();
  const {
    mutate,
    reset,
    data: outcome,
    error,
    variables,
    isPending,
  } = useServerMutation({
    mutationFn: ({ productId }) =>
      productId
        ? buyProduct(services, productId)
        : restoreSubscription(services),
  });
  const wasConfirmedLater =
    WAITING_OUTCOMES.includes(outcome) &&
    subscription?.productId === variables.productId;

  return {
    buyProduct: productId => mutate({ productId }),
    restoreSubscription: () => mutate({}),
    dismissBanner() {
      // Resetting a pending request would discard its outcome.
      if (!isPending) {
        reset();
      }
    },
    isBuying: isPending && Boolean(variables.productId),
    isRestoring: isPending && !variables.productId,
    banner: error
      ? getFailureBanner(error)
      : BANNERS_BY_OUTCOME[wasConfirmedLater ? 'purchased' : outcome],
  };
}
