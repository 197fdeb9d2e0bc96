import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import mapValues from 'lodash/mapValues.js';
import { SECRET_KEYS } from '../../functions/src/outside-services.js';

const createFunctions = jest.spyOn(
  require('../../functions/src/create-functions.js'),
  'createFunctions',
);

const EXAMPLE_ENV = parseEnv(readFileSync('functions/.env.example', 'utf8'));

// Every service is enabled. Startup sends no request.
const FULL_ENV = {
  ...mapValues(EXAMPLE_ENV, () => 'value'),
  BARCODE_SOURCE_URL: 'http://127.0.0.1',
  PHOTO_DESCRIBER_URL: 'http://127.0.0.1',
  PHOTO_DESCRIBER_API_KEY: 'api-key',
  SMTP_URL: 'smtp://127.0.0.1',
};

let deployedFunctions;

beforeAll(() => {
  Object.assign(process.env, FULL_ENV);
  deployedFunctions = require('../../functions/index.js');
});

test('exports every function', () => {
  const expectedNames = Object.keys(createFunctions.mock.results[0].value);

  expect(Object.keys(deployedFunctions).sort()).toEqual(expectedNames.sort());
});

test('mounts the secrets that startup requires on every function', () => {
  const mountedKeys = mapValues(deployedFunctions, ({ __endpoint }) =>
    __endpoint.secretEnvironmentVariables.map(({ key }) => key),
  );

  expect(mountedKeys).toEqual(mapValues(deployedFunctions, () => SECRET_KEYS));
});
