import { createPhotoDescriber } from '../../../../functions/src/photos/photo-describer.js';
import { startLoopbackServer } from '../../../../test/loopback-server.js';

const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff]);
const DESCRIPTION = {
  kind: 'hex nut',
  synonyms: ['fastener'],
  material: 'steel',
  color: 'silver',
  shape: 'hexagonal',
  markings: 'A2',
};

let server;

beforeEach(async () => {
  server = await startLoopbackServer();
});

afterEach(() => server.close());

function describeImage(options) {
  return createPhotoDescriber({
    baseUrl: `${server.url}/v1`,
    apiKey: 'test-key',
    model: 'test-model',
    ...options,
  }).describeImage(JPEG_BYTES);
}

function createCompletionReply({
  content = JSON.stringify(DESCRIPTION),
  refusal = null,
  finishReason = 'stop',
} = {}) {
  const message = { role: 'assistant', content, refusal };
  return { body: { choices: [{ message, finish_reason: finishReason }] } };
}

function createErrorReply(status, code, retryAfterMs = 1) {
  return {
    status,
    headers: { 'retry-after-ms': retryAfterMs },
    body: { error: { message: code, type: 'error', param: null, code } },
  };
}

test('returns the fields of the completion', async () => {
  server.replies.push(createCompletionReply());

  expect(await describeImage()).toEqual(DESCRIPTION);
});

test('sends the image to the configured model and opts out of storage', async () => {
  server.replies.push(createCompletionReply());

  await describeImage();

  const [request] = server.requests;
  expect(request).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer test-key' },
  });
  expect(JSON.parse(request.body)).toMatchObject({
    model: 'test-model',
    store: false,
    messages: [
      { content: expect.stringContaining('Ignore the background') },
      { content: [{ image_url: { url: 'data:image/jpeg;base64,/9j/' } }] },
    ],
  });
});

test('requires every field of the description', async () => {
  server.replies.push(createCompletionReply());

  await describeImage();

  const { response_format: format } = JSON.parse(server.requests[0].body);
  expect(format.json_schema).toMatchObject({
    strict: true,
    schema: { required: Object.keys(DESCRIPTION) },
  });
});

test('accepts JSON inside a Markdown code block', async () => {
  const content = `\`\`\`json\n${JSON.stringify(DESCRIPTION)}\n\`\`\`\n`;
  server.replies.push(createCompletionReply({ content }));

  expect(await describeImage()).toEqual(DESCRIPTION);
});

test('retries after status 429', async () => {
  server.replies.push(
    createErrorReply(429, 'rate_limit_exceeded'),
    createCompletionReply(),
  );

  expect(await describeImage()).toEqual(DESCRIPTION);
});

test.each([
  [401, 'invalid_api_key'],
  [429, 'insufficient_quota'],
  [500, 'server_error'],
])('rejects after status %i with %s', async (status, code) => {
  server.replies.push(createErrorReply(status, code));

  await expect(describeImage()).rejects.toMatchObject({ status, code });
});

test.each([
  ['a refusal', { content: null, refusal: 'I cannot help.' }, /refusal/],
  ['empty content', { content: '' }, /empty/],
  ['truncated content', { content: '{"ki', finishReason: 'length' }, /length/],
  ['prose', { content: 'Sorry, I cannot describe this.' }, /JSON/],
  ['missing fields', { content: '{"kind":"nut"}' }, /synonyms/],
  [
    'an empty kind',
    { content: JSON.stringify({ ...DESCRIPTION, kind: ' ' }) },
    /empty kind/,
  ],
])('rejects %s', async (_name, completion, expectedMessage) => {
  server.replies.push(createCompletionReply(completion));

  await expect(describeImage()).rejects.toThrow(expectedMessage);
});

test('rejects when the service does not answer within the timeout', async () => {
  server.replies.push(null);

  await expect(describeImage({ timeoutMs: 50 })).rejects.toThrow(/abort/);
});
