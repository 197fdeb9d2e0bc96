// Usage: npm run dev [-- --only=preview|backend|watcher]
import { parseArgs } from 'node:util';
import { INBOX_URL, PREVIEW_URL } from '../dev/config.js';
import {
  checkPrerequisites,
  FIREBASE_CLI,
  JAVA,
} from '../dev/launcher/prerequisites.js';
import {
  buildPreviewBundle,
  startBackend,
  startPreview,
} from '../dev/launcher/servers.js';
import { startSourceWatcher } from '../dev/launcher/source-watcher.js';
import { superviseProcesses } from '../dev/launcher/supervisor.js';
import {
  seedTestLogins,
  TEST_LOGINS,
  TEST_PASSWORD,
} from '../dev/seed/test-logins.js';

async function prepareBackend() {
  await startBackend({ isPersistent: true });
  await seedTestLogins();
  return [
    `Mail inbox  ${INBOX_URL}`,
    ...TEST_LOGINS.map(
      ({ email, description }) => `Login       ${email} (${description})`,
    ),
    `Password    ${TEST_PASSWORD}`,
  ];
}

async function preparePreview() {
  await startPreview();
  // The preview keeps running after a build error: reloading the page builds again.
  await buildPreviewBundle().catch(error => console.error(error.message));
  return [`App         ${PREVIEW_URL}`];
}

// The Functions emulator reloads only for a change inside dev/functions.
function prepareWatcher() {
  startSourceWatcher({
    sourceDirectories: ['functions/domain', 'functions/src'],
    entryPath: 'dev/functions/index.js',
  });
  return [];
}

const COMPONENTS = [
  { name: 'preview', prerequisites: [], prepare: preparePreview },
  {
    name: 'backend',
    prerequisites: [JAVA, FIREBASE_CLI],
    prepare: prepareBackend,
  },
  { name: 'watcher', prerequisites: [], prepare: prepareWatcher },
];

function selectComponents() {
  const { only } = parseArgs({ options: { only: { type: 'string' } } }).values;
  const components = COMPONENTS.filter(({ name }) => !only || name === only);
  if (components.length === 0) {
    throw new Error(
      `--only must be preview, backend or watcher, received ${only}`,
    );
  }
  return components;
}

superviseProcesses(async () => {
  const components = selectComponents();
  checkPrerequisites(components.flatMap(component => component.prerequisites));
  const summaries = await Promise.all(
    components.map(component => component.prepare()),
  );
  console.log('\nDrawerdex is ready. Press Ctrl-C to stop.\n');
  summaries.flat().forEach(line => console.log(`  ${line}`));
});
