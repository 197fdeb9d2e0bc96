import { isPaidPlan } from '#domain/plans';
import { Screen } from '../../common/screen.js';
import { OfflineState } from '../../common/states.js';
import { ScreenCover } from '../../components/auth/screen-cover.js';
import { useSessionState } from '../../store/hooks.js';
import { useDelayedFlag } from './use-delayed-flag.js';

// Longer than a handover between Wi-Fi and mobile data.
export const OFFLINE_GRACE_PERIOD_MS = 5000;

/** Covers the app while a Free user is offline. Its children stay mounted. */
export function ConnectionGate({ children }) {
  const isBlocked = useSessionState(
    ({ isOnline, plan }) => !isOnline && !isPaidPlan(plan),
  );
  const isCovered = useDelayedFlag(isBlocked, OFFLINE_GRACE_PERIOD_MS);
  return (
    <ScreenCover cover={isCovered ? <ConnectionNeededScreen /> : null}>
      {children}
    </ScreenCover>
  );
}

function ConnectionNeededScreen() {
  return (
    <Screen title="Drawerdex" leading="none">
      <OfflineState message="The Free plan works online. Nothing is lost: you’ll be back where you were as soon as you reconnect. Standard and Pro also work offline." />
    </Screen>
  );
}
