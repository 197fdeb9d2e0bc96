import { useState } from 'react';
import { PLAN_IDS, isPaidPlan } from '#domain/plans';
import { findProduct } from '#domain/products';
import { Banner } from '../../common/banner.js';
import { Card } from '../../common/card.js';
import { Chip, ChipRow } from '../../common/chip.js';
import { Row } from '../../common/row.js';
import { ScrollScreen } from '../../common/screen.js';
import { useServices } from '../../common/services-context.js';
import { Text } from '../../common/text.js';
import { LegalLinks, showOpenFailure } from '../../components/legal-links.js';
import { useSessionState } from '../../store/hooks.js';
import { useServerQuery } from '../../store/server-hooks.js';
import { CurrentPlan } from './current-plan.js';
import { PlanCard } from './plan-card.js';
import {
  findOffer,
  getNextPlan,
  getYearlySavingPercent,
} from './plan-offers.js';
import { describeRenewalTerms } from './plan-text.js';
import { PurchaseAction } from './purchase-action.js';
import { useBillingRequest } from './use-billing-request.js';

function PeriodChips({ offers, period, onChange }) {
  const savingPercent = getYearlySavingPercent(offers);
  return (
    <ChipRow isInset>
      <Chip
        label="Monthly"
        isSelected={period === 'month'}
        onPress={() => onChange('month')}
      />
      <Chip
        label={savingPercent > 0 ? `Yearly · save ${savingPercent}%` : 'Yearly'}
        isSelected={period === 'year'}
        onPress={() => onChange('year')}
      />
    </ChipRow>
  );
}

function RenewalTerms() {
  const { billing } = useServices();
  return (
    <>
      <Text variant="label" color="textMuted">
        {describeRenewalTerms(billing.storeId)}
      </Text>
      <LegalLinks />
    </>
  );
}

export function PlansScreen() {
  const { billing } = useServices();
  const currentPlan = useSessionState(state => state.plan);
  const subscription = useSessionState(state =>
    isPaidPlan(state.plan) ? state.entitlement : null,
  );
  const [selectedPlan, setSelectedPlan] = useState(getNextPlan(currentPlan));
  const [period, setPeriod] = useState(
    findProduct(subscription?.productId)?.period ?? 'month',
  );
  const offersQuery = useServerQuery({
    queryKey: ['offers'],
    queryFn: () => billing.getOffers(),
  });
  const billingRequest = useBillingRequest(subscription);
  const { banner, dismissBanner, isBuying, isRestoring } = billingRequest;
  const offers = offersQuery.data ?? [];

  function selectPlan(plan) {
    dismissBanner();
    setSelectedPlan(plan);
  }

  function manageSubscription() {
    dismissBanner();
    billing.openSubscriptionSettings().catch(showOpenFailure);
  }

  const footer = (
    <>
      {banner && <Banner isInset {...banner} />}
      <PurchaseAction
        selectedPlan={selectedPlan}
        offer={findOffer(offers, selectedPlan, period)}
        offersQuery={offersQuery}
        subscription={subscription}
        billingRequest={billingRequest}
        onManage={manageSubscription}
      />
    </>
  );

  return (
    <ScrollScreen title="Plans" footer={footer}>
      <CurrentPlan plan={currentPlan} subscription={subscription} />
      <PeriodChips offers={offers} period={period} onChange={setPeriod} />
      {PLAN_IDS.map(plan => (
        <PlanCard
          key={plan}
          plan={plan}
          offer={findOffer(offers, plan, period)}
          isCurrent={plan === currentPlan}
          isSelected={plan === selectedPlan}
          onPress={() => selectPlan(plan)}
        />
      ))}
      <Text variant="detail" color="textMuted">
        Every plan has unlimited items, barcode scanning, alerts, sharing and
        export.
      </Text>
      <Card>
        <Row
          icon="restore"
          title={isRestoring ? 'Restoring…' : 'Restore purchases'}
          isDisabled={offersQuery.isOffline || isBuying || isRestoring}
          onPress={billingRequest.restoreSubscription}
        />
        <Row
          icon="credit-card-outline"
          title="Manage subscription"
          isDisabled={offersQuery.isOffline}
          onPress={manageSubscription}
        />
      </Card>
      <RenewalTerms />
    </ScrollScreen>
  );
}
