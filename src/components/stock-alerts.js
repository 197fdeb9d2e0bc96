import { formatNumber } from '../common/formatting.js';

/** Returns the badge props of a drawer or organizer summary's alerts, most urgent first. */
export function listStockAlerts({ expiredCount, lowCount, expiringCount }) {
  return [
    { count: expiredCount, status: 'expired', tone: 'danger' },
    { count: lowCount, status: 'low', tone: 'warning' },
    { count: expiringCount, status: 'expiring', tone: 'warning' },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, status, tone }) => ({
      label: `${formatNumber(count)} ${status}`,
      status,
      tone,
    }));
}
