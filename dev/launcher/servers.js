import fs from 'node:fs';
import path from 'node:path';
import {
  AUTH_URL,
  HOST,
  INBOX_URL,
  PORTS,
  PREVIEW_URL,
  PROJECT_ID,
  SMTP_URL,
} from '../config.js';
import { applyEmulatorEnvironment } from '../emulator-environment.js';
import { startAuthLinkForwarder } from './auth-link-forwarder.js';
import { DATA_DIRECTORY, getPackageCommand } from './paths.js';
import { startServer } from './supervisor.js';

const CLI_CONFIG_DIRECTORY = path.join(DATA_DIRECTORY, 'firebase-cli');
const EXPORT_DIRECTORY = path.join(DATA_DIRECTORY, 'emulators');

// These settings keep the Firebase CLI on the loopback interface.
const CLI_ENVIRONMENT = {
  // Function discovery then uses a file instead of a server on all interfaces.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  NO_UPDATE_NOTIFIER: '1',
  // The CLI posts start and stop events to this port.
  VSCODE_WEBHOOK_PORT: String(PORTS.hub),
  XDG_CONFIG_HOME: CLI_CONFIG_DIRECTORY,
  // The CLI runs `npm show` each time that it loads the functions.
  npm_config_offline: 'true',
};

// The CLI requests its message of the day unless motd.fetched is less than 24 hours old.
function writeCliConfig() {
  const directory = path.join(CLI_CONFIG_DIRECTORY, 'configstore');
  fs.mkdirSync(directory, { recursive: true });
  fs.writeFileSync(
    path.join(directory, 'firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );
}

async function startEmulators({ isPersistent }) {
  applyEmulatorEnvironment();
  writeCliConfig();
  await startServer({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      '--config=firebase.dev.json',
      `--project=${PROJECT_ID}`,
      ...(isPersistent
        ? [`--import=${EXPORT_DIRECTORY}`, '--export-on-exit']
        : []),
    ],
    env: {
      ...CLI_ENVIRONMENT,
      // In seconds. The default of 10 expires while Metro occupies every core.
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // In the Firestore emulator, the JVM's optimizing compiler costs more CPU time than it saves.
      JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1',
      SMTP_URL,
    },
    healthUrl: `${AUTH_URL}/emulator/v1/projects/${PROJECT_ID}/config`,
    readyText: 'All emulators ready',
  });
}

async function startMailServer() {
  const mailProcess = await startServer({
    name: 'mail',
    command: getPackageCommand('maildev'),
    args: [
      `--ip=${HOST}`,
      `--smtp=${PORTS.smtp}`,
      `--web-ip=${HOST}`,
      `--web=${PORTS.inbox}`,
    ],
    healthUrl: `${INBOX_URL}/api/healthz`,
  });
  if (mailProcess) {
    const stopForwarder = startAuthLinkForwarder();
    mailProcess.on('exit', stopForwarder);
  }
}

/** With `isPersistent`, accounts and documents are restored at start and saved at exit. */
export async function startBackend({ isPersistent }) {
  await startEmulators({ isPersistent });
  await startMailServer();
}

export async function startPreview() {
  await startServer({
    name: 'preview',
    command: getPackageCommand('metro'),
    args: [
      'serve',
      '--config=dev/preview/metro.config.cjs',
      `--host=${HOST}`,
      `--port=${PORTS.preview}`,
    ],
    healthUrl: `${PREVIEW_URL}/load-preview.js`,
  });
}

/** Metro builds on the first request, which takes minutes with an empty cache. */
export async function buildPreviewBundle() {
  const response = await fetch(
    `${PREVIEW_URL}/dev/preview/index.bundle?platform=web`,
  );
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview did not build: ${JSON.parse(body).message}`);
  }
}
