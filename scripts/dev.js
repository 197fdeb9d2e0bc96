// Usage: npm run dev [-- --only=backend|preview]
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

const COMPONENTS = [
  { name: 'preview', prerequisites: [], prepare: preparePreview },
  {
    name: 'backend',
    prerequisites: [JAVA, FIREBASE_CLI],
    prepare: prepareBackend,
  },
];

function selectComponents() {
  const { only } = parseArgs({ options: { only: { type: 'string' } } }).values;
  const components = COMPONENTS.filter(({ name }) => !only || name === only);
  if (components.length === 0) {
    throw new Error(`--only must be backend or preview, received ${only}`);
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
