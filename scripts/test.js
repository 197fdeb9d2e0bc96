// Usage: node scripts/test.js [jest|e2e [runner arguments]]
import {
  checkPrerequisites,
  CHROMIUM,
  FIREBASE_CLI,
  JAVA,
} from '../dev/launcher/prerequisites.js';
import { getPackageCommand } from '../dev/launcher/paths.js';
import {
  buildPreviewBundle,
  startBackend,
  startPreview,
} from '../dev/launcher/servers.js';
import {
  runCommand,
  stopAndExit,
  superviseProcesses,
} from '../dev/launcher/supervisor.js';

function runJest(args) {
  return runCommand(getPackageCommand('jest'), args);
}

async function preparePreview() {
  await startPreview();
  await buildPreviewBundle();
}

function runPlaywright(args) {
  return runCommand(getPackageCommand('playwright'), ['test', ...args]);
}

const SUITES = [
  { name: 'jest', prerequisites: [], run: runJest },
  {
    name: 'e2e',
    prerequisites: [CHROMIUM],
    prepare: preparePreview,
    run: runPlaywright,
  },
];

superviseProcesses(async () => {
  const [suiteName, ...runnerArgs] = process.argv.slice(2);
  const suites = SUITES.filter(({ name }) => !suiteName || name === suiteName);
  if (suites.length === 0) {
    throw new Error(
      `The first argument must be jest or e2e, received ${suiteName}`,
    );
  }
  checkPrerequisites([
    JAVA,
    FIREBASE_CLI,
    ...suites.flatMap(suite => suite.prerequisites),
  ]);
  await Promise.all([
    startBackend({ isPersistent: false }),
    ...suites.map(suite => suite.prepare?.()),
  ]);

  const failedSuiteNames = [];
  for (const suite of suites) {
    const exitCode = await suite.run(runnerArgs);
    if (exitCode !== 0) {
      failedSuiteNames.push(suite.name);
    }
  }
  if (failedSuiteNames.length > 0) {
    throw new Error(`Failed suites: ${failedSuiteNames.join(', ')}`);
  }
  await stopAndExit(0);
});
