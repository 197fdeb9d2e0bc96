import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev-data');
export const LOG_DIRECTORY = path.join(DATA_DIRECTORY, 'logs');

export function getPackageCommand(name) {
  return path.join(PROJECT_DIRECTORY, 'node_modules/.bin', name);
}
