import { createOutsideServices } from '../../../functions/src/outside-services.js';

test('names every missing key of an enabled service', () => {
  const env = {
    PHOTO_DESCRIBER_URL: 'http://127.0.0.1',
    PHOTO_DESCRIBER_NAME: 'Example',
  };

  expect(() => createOutsideServices(env)).toThrow(
    'Missing configuration: PHOTO_DESCRIBER_API_KEY, PHOTO_DESCRIBER_MODEL',
  );
});

test('creates no client for a service without an address', () => {
  expect(createOutsideServices({})).toMatchObject({
    photoDescriber: null,
    barcodeSource: null,
  });
});

test('names the missing key when mail is sent without configuration', async () => {
  const { mailer } = createOutsideServices({});

  await expect(mailer.sendMail({})).rejects.toThrow(
    'Missing configuration: MAIL_SENDER_ADDRESS',
  );
});
