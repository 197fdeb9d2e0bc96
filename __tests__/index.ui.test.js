/**
 * These conditions select the builds of Firebase that Metro selects.
 * @jest-environment-options {"customExportConditions": ["react-native", "browser"]}
 */
import '../test/native-modules.js';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import { parseReleaseConfig } from '../src/services/release-config.js';

jest.mock('../release-config.json', () => ({
  firebaseApiKey: 'demo-api-key',
  firebaseProjectId: 'demo-drawerdex',
  linkHost: 'drawerdex.test',
}));

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('Unexpected request'));
const registerSpy = jest.spyOn(AppRegistry, 'registerComponent');
require('../index.js');
const [appName, getRoot] = registerSpy.mock.lastCall;

test('the production entry point shows Sign in without a network request', async () => {
  const Root = getRoot();

  await render(<Root />);

  expect(appName).toBe('Drawerdex');
  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('missing configuration is reported by name', () => {
  expect(() =>
    parseReleaseConfig({ firebaseProjectId: 'demo-drawerdex', linkHost: '' }),
  ).toThrow('release-config.json has no value for firebaseApiKey, linkHost');
});
