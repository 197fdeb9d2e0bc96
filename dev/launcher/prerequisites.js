import which from 'which';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const JAVA = {
  name: 'Java',
  commands: ['java'],
  installInstruction: 'Install JDK 21, which the Firestore emulator runs on.',
};

export const FIREBASE_CLI = {
  name: 'The Firebase CLI',
  commands: ['firebase'],
  installInstruction: 'Install it with `npm install --global firebase-tools`.',
};

export const CHROMIUM = {
  name: 'Chromium',
  commands: process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : CHROMIUM_COMMANDS,
  installInstruction: 'Install it, or set CHROMIUM_PATH to its executable.',
};

export function findExecutable({ commands }) {
  return commands
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);
}

/** Throws one error that names every missing prerequisite. */
export function checkPrerequisites(prerequisites) {
  const messages = prerequisites
    .filter(prerequisite => !findExecutable(prerequisite))
    .map(
      ({ name, installInstruction }) =>
        `${name} was not found. ${installInstruction}`,
    );
  if (messages.length > 0) {
    throw new Error(messages.join('\n'));
  }
}
