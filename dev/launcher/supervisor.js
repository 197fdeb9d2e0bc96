import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { waitUntil } from '../wait-until.js';
import { LOG_DIRECTORY, PROJECT_DIRECTORY } from './paths.js';

const START_TIMEOUT_MS = 300_000;
const LOG_TAIL_LINE_COUNT = 20;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const children = [];
let isStopping = false;

function isHealthy(healthUrl) {
  return fetch(healthUrl).then(
    response => response.ok,
    () => false,
  );
}

function spawnChild({ command, args, env, stdio }) {
  const child = spawn(command, args, {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio,
    // In its own process group a child receives one SIGINT, from stopChildren.
    // A second one, from the terminal, would make the Firebase CLI orphan Java.
    detached: true,
  });
  children.push(child);
  return child;
}

async function stopChildren() {
  while (children.length > 0) {
    const child = children.pop();
    if (child.kill('SIGINT')) {
      await once(child, 'exit');
    }
  }
}

/** Stops the child processes, newest first, then exits with `exitCode`. */
export async function stopAndExit(exitCode) {
  if (!isStopping) {
    isStopping = true;
    await stopChildren();
    process.exit(exitCode);
  }
}

function reportFailure(error) {
  if (!isStopping) {
    console.error(error.message);
    stopAndExit(1);
  }
}

/** Runs `main`. A signal, a rejection or the exit of a server stops every child process. */
export function superviseProcesses(main) {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => stopAndExit(128 + os.constants.signals[signal]));
  }
  main().catch(reportFailure);
}

/**
 * Resolves with the child process when `healthUrl` answers and the log contains
 * `readyText`, or with null when a server is already running, which is reused.
 */
export async function startServer({
  name,
  healthUrl,
  readyText = '',
  ...spawnOptions
}) {
  if (await isHealthy(healthUrl)) {
    console.log(`${name}: already running`);
    return null;
  }

  const logPath = path.join(LOG_DIRECTORY, `${name}.log`);
  const readLog = () => fs.readFileSync(logPath, 'utf8');
  console.log(`${name}: starting, log in ${path.relative('.', logPath)}`);
  fs.mkdirSync(LOG_DIRECTORY, { recursive: true });
  const logDescriptor = fs.openSync(logPath, 'w');

  const child = spawnChild({
    ...spawnOptions,
    stdio: ['ignore', logDescriptor, logDescriptor],
  })
    .on('error', reportFailure)
    .on('exit', (exitCode, signal) => {
      const logTail = readLog()
        .split('\n')
        .slice(-LOG_TAIL_LINE_COUNT)
        .join('\n');
      reportFailure(
        new Error(`${name}: exited with ${signal ?? exitCode}\n${logTail}`),
      );
    });

  await waitUntil(() => readLog().includes(readyText) && isHealthy(healthUrl), {
    description: `${name} at ${healthUrl}`,
    timeoutMs: START_TIMEOUT_MS,
  });
  return child;
}

/** Runs a command with its output on the terminal and resolves with its exit code. */
export async function runCommand(command, args) {
  const child = spawnChild({
    command,
    args,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
