import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/**
 * Starts an HTTP server that gives `replies` in order and repeats the last.
 * A reply is `{ status?, headers?, body }`; null leaves the request unanswered.
 */
export async function startLoopbackServer() {
  const requests = [];
  const replies = [];

  const server = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, headers, body: await text(request) });
    const reply = replies.length > 1 ? replies.shift() : replies[0];
    if (reply === null) {
      return;
    }
    const { status = 200, body } = reply;
    response.writeHead(status, {
      'content-type': 'application/json',
      ...reply.headers,
    });
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function close() {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  }

  const url = `http://127.0.0.1:${server.address().port}`;
  return { url, requests, replies, close };
}
