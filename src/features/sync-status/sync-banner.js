import { useMemo } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { formatCount } from '#domain/text';
import { Banner } from '../../common/banner.js';
import { ScreenBannerContext } from '../../common/screen.js';
import { useSessionState } from '../../store/hooks.js';
import { useDelayedFlag } from './use-delayed-flag.js';

// A working connection acknowledges an edit sooner, so the banner stays hidden.
export const SLOW_SYNC_DELAY_MS = 8000;

/** Gives every screen the banner. They share one delay, so navigating does not restart it. */
export function SyncBannerProvider({ children }) {
  const hasPendingChanges = useSessionState(state => state.pendingCount > 0);
  const isSlow = useDelayedFlag(hasPendingChanges, SLOW_SYNC_DELAY_MS);
  const banner = useMemo(() => <SyncBanner isSlow={isSlow} />, [isSlow]);
  return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>;
}

function SyncBanner({ isSlow }) {
  const isOnline = useSessionState(state => state.isOnline);
  return (
    <>
      {(!isOnline || isSlow) && <PendingBanner isOnline={isOnline} />}
      <RefusalBanner />
    </>
  );
}

function PendingBanner({ isOnline }) {
  const pendingCount = useSessionState(state => state.pendingCount);
  const changes = formatCount(pendingCount, 'change');
  if (isOnline) {
    return (
      <Banner
        icon="cloud-sync-outline"
        message={`${changes} waiting to sync`}
      />
    );
  }
  return (
    <Banner
      icon="cloud-off-outline"
      message={
        pendingCount > 0 ? `Offline · ${changes} will sync later` : 'Offline'
      }
    />
  );
}

function RefusalBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const refusalCount = useSessionState(state => state.refusals.length);
  if (refusalCount === 0 || route.name === 'RefusedChanges') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="alert-outline"
      message={`${formatCount(refusalCount, 'change')} couldn’t be saved`}
      action={{
        label: 'See why',
        onPress: () => navigation.navigate('RefusedChanges'),
      }}
    />
  );
}
