import {
  checkPrerequisites,
  findExecutable,
  FIREBASE_CLI,
  JAVA,
} from '../../../dev/launcher/prerequisites.js';

const MISSING_COMMAND = 'drawerdex-missing-command';

test('finds the first installed command', () => {
  const commands = [MISSING_COMMAND, process.execPath];

  expect(findExecutable({ commands })).toBe(process.execPath);
});

test('names every missing prerequisite in one error', () => {
  const prerequisites = [JAVA, FIREBASE_CLI].map(prerequisite => ({
    ...prerequisite,
    commands: [MISSING_COMMAND],
  }));

  expect(() => checkPrerequisites(prerequisites)).toThrow(
    /Java was not found.*\nThe Firebase CLI was not found/,
  );
});
