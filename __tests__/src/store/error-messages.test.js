import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions } from 'firebase/functions';
import { createBackendService } from '../../../src/services/firebase/backend.js';
import {
  CONNECTION_MESSAGE,
  getErrorMessage,
} from '../../../src/store/error-messages.js';
import { startLoopbackServer } from '../../../test/loopback-server.js';

const app = initializeApp({ projectId: 'demo-drawerdex' });

afterAll(() => deleteApp(app));

/** Returns the message for the error that the Functions SDK throws. */
function getCallErrorMessage({ url }) {
  return createBackendService(getFunctions(app), url)
    .callFunction('commitChanges', {})
    .catch(getErrorMessage);
}

test('asks for a connection when a call gets no response', async () => {
  const server = await startLoopbackServer();
  await server.close();

  expect(await getCallErrorMessage(server)).toBe(CONNECTION_MESSAGE);
});

test.each([500, 503])('reports HTTP %i as a server fault', async status => {
  const server = await startLoopbackServer();
  server.replies.push({ status, body: {} });

  const message = await getCallErrorMessage(server);
  await server.close();

  expect(message).toBe(
    'Something went wrong on our side. Try again in a moment.',
  );
});
