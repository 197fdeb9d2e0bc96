import mapValues from 'lodash/mapValues.js';

/** Maps `{ option: 'ENV_KEY' }` to values of `env`; throws naming every missing key. */
export function readConfig(env, keysByOption) {
  const missingKeys = Object.values(keysByOption).filter(key => !env[key]);
  if (missingKeys.length > 0) {
    throw new Error(`Missing configuration: ${missingKeys.join(', ')}`);
  }
  return mapValues(keysByOption, key => env[key]);
}
