import { isPaidPlan, PLAN_NAMES } from '#domain/plans';
import { Banner, ErrorBanner } from '../../common/banner.js';
import { Button } from '../../common/button.js';
import { useServices } from '../../common/services-context.js';
import { isBilledByOtherStore } from './plan-offers.js';
import { getStoreName } from './plan-text.js';

/** The action for `selectedPlan`, or the reason why there is none. */
export function PurchaseAction({
  selectedPlan,
  offer,
  offersQuery,
  subscription,
  billingRequest,
  onManage,
}) {
  const { storeId } = useServices().billing;

  if (subscription?.source === 'family') {
    return (
      <Banner
        isInset
        icon="account-multiple-outline"
        message="The family member who subscribed manages this plan."
      />
    );
  }
  if (isBilledByOtherStore(subscription, storeId)) {
    return (
      <Banner
        isInset
        icon="information-outline"
        message={`You subscribed through ${getStoreName(subscription.storeId)}. Change or cancel your plan there.`}
      />
    );
  }
  if (offersQuery.isOffline) {
    return (
      <Banner
        isInset
        icon="cloud-off-outline"
        message="Connection needed to see prices or change your plan."
      />
    );
  }
  if (!isPaidPlan(selectedPlan)) {
    return subscription ? (
      <Button
        label="Cancel subscription"
        variant="secondary"
        onPress={onManage}
      />
    ) : (
      <Button label="Your current plan" isDisabled />
    );
  }
  if (offersQuery.isFetching) {
    return <Button label="Loading prices" isLoading />;
  }
  if (!offer) {
    return (
      <ErrorBanner
        message={`Couldn’t get prices from ${getStoreName(storeId)}.`}
        action={{ label: 'Try again', onPress: () => offersQuery.refetch() }}
      />
    );
  }
  if (offer.productId === subscription?.productId) {
    return <Button label="Your current plan" isDisabled />;
  }
  return (
    <Button
      label={`Get ${PLAN_NAMES[selectedPlan]} for ${offer.displayPrice} a ${offer.period}`}
      isLoading={billingRequest.isBuying}
      isDisabled={billingRequest.isRestoring}
      onPress={() => billingRequest.buyProduct(offer.productId)}
    />
  );
}
