import { execFileSync } from 'node:child_process';
import range from 'lodash/range.js';
import { planExpiryAlerts } from '../../../../src/jobs/alerts/expiry-alerts.js';

const NOW = new Date(2027, 0, 10, 12).getTime();

function createItem(fields) {
  return {
    name: 'Epoxy',
    expiresOn: '2027-03-01',
    totalQuantity: 1,
    ...fields,
  };
}

function planAlerts(items, options) {
  return planExpiryAlerts(items.map(createItem), { now: NOW, ...options });
}

test('plans alerts 30 and 0 days before expiry', () => {
  expect(planAlerts([{}])).toMatchObject([
    { id: 'expiry-2027-01-30', body: 'Expiring in 30 days: Epoxy' },
    { id: 'expiry-2027-03-01', body: 'Expiring today: Epoxy' },
  ]);
});

test.each([
  [8, 1],
  [9, 0],
])('at hour %i of the expiry date plans %i alerts', (hour, expectedCount) => {
  expect(
    planAlerts([{}], { now: new Date(2027, 2, 1, hour).getTime() }),
  ).toHaveLength(expectedCount);
});

test('plans no alert for an item without stock', () => {
  expect(planAlerts([{ totalQuantity: 0 }])).toEqual([]);
});

test('combines the reminders of one date into one alert', () => {
  const alerts = planAlerts([{}, { name: 'Flux', expiresOn: '2027-01-30' }]);

  expect(alerts[0].body).toBe(
    'Expiring today: Flux\nExpiring in 30 days: Epoxy',
  );
});

test('names three items and counts the rest', () => {
  const alerts = planAlerts([...'EDCBA'].map(name => ({ name })));

  expect(alerts[1].body).toBe('Expiring today: A, B, C and 2 more');
});

test('keeps the nearest 50 alerts', () => {
  const alerts = planAlerts(
    range(2070, 2029).map(year => ({ expiresOn: `${year}-06-01` })),
  );

  expect(alerts).toHaveLength(50);
  expect(alerts.at(-1).id).toBe('expiry-2054-06-01');
});

// Jest cannot change the time zone of its own process.
function listLocalAlertTimes(timeZone, expiresOn) {
  const script = `
    import { planExpiryAlerts } from './src/jobs/alerts/expiry-alerts.js';
    const items = [${JSON.stringify(createItem({ expiresOn }))}];
    console.log(JSON.stringify(planExpiryAlerts(items, { now: ${NOW} })));`;
  const output = execFileSync(
    process.execPath,
    ['--input-type=module', '--eval', script],
    { env: { TZ: timeZone } },
  );
  const timeFormat = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  return JSON.parse(output).map(alert => timeFormat.format(alert.timestamp));
}

test.each(['Pacific/Honolulu', 'Europe/Berlin', 'Pacific/Auckland'])(
  'reads 2027-03-01 as 1 March in %s',
  timeZone => {
    expect(listLocalAlertTimes(timeZone, '2027-03-01')).toEqual([
      '2027-01-30 09:00',
      '2027-03-01 09:00',
    ]);
  },
);

test.each([
  ['Europe/Berlin', '2027-03-28', '2027-02-26'],
  ['Europe/Berlin', '2027-10-31', '2027-10-01'],
  ['Pacific/Auckland', '2027-04-04', '2027-03-05'],
])(
  'keeps 09:00 across the daylight-saving change in %s on %s',
  (timeZone, expiresOn, warningDate) => {
    expect(listLocalAlertTimes(timeZone, expiresOn)).toEqual([
      `${warningDate} 09:00`,
      `${expiresOn} 09:00`,
    ]);
  },
);
