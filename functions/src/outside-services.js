import { createBarcodeSource } from './barcodes/barcode-source.js';
import { createAppStore } from './billing/app-store.js';
import { createPlayStore } from './billing/play-store.js';
import { readConfig } from './common/config.js';
import { createUserError } from './common/user-error.js';
import { createMailer } from './mail/mailer.js';
import { createPhotoDescriber } from './photos/photo-describer.js';

export const SECRET_KEYS = ['SMTP_URL', 'PHOTO_DESCRIBER_API_KEY'];

const MAIL_KEYS = { senderAddress: 'MAIL_SENDER_ADDRESS', smtpUrl: 'SMTP_URL' };

const PHOTO_DESCRIBER_KEYS = {
  baseUrl: 'PHOTO_DESCRIBER_URL',
  apiKey: 'PHOTO_DESCRIBER_API_KEY',
  model: 'PHOTO_DESCRIBER_MODEL',
  providerName: 'PHOTO_DESCRIBER_NAME',
};

const BARCODE_SOURCE_KEYS = {
  baseUrl: 'BARCODE_SOURCE_URL',
  sourceName: 'BARCODE_SOURCE_NAME',
  contactEmail: 'CONTACT_EMAIL',
};

const APP_STORE_KEYS = {
  appAppleId: 'APP_STORE_APP_ID',
  bundleId: 'APP_STORE_BUNDLE_ID',
};

const PLAY_STORE_KEYS = { packageName: 'PLAY_PACKAGE_NAME' };

const UNAVAILABLE_MAILER = {
  async sendMail() {
    throw createUserError(
      'failed-precondition',
      `Missing configuration: ${MAIL_KEYS.senderAddress}`,
      'Drawerdex can’t send email right now.',
    );
  },
};

/** The first of `keys` enables the service, which then requires all of them. */
function createIfEnabled(createService, env, keys) {
  const [enablingKey] = Object.values(keys);
  return env[enablingKey] ? createService(readConfig(env, keys)) : null;
}

/** Returns the clients of outside services. A feature whose client is null is unavailable. */
export function createOutsideServices(env) {
  return {
    mailer: createIfEnabled(createMailer, env, MAIL_KEYS) ?? UNAVAILABLE_MAILER,
    photoDescriber: createIfEnabled(
      createPhotoDescriber,
      env,
      PHOTO_DESCRIBER_KEYS,
    ),
    barcodeSource: createIfEnabled(
      createBarcodeSource,
      env,
      BARCODE_SOURCE_KEYS,
    ),
    billingStores: {
      'app-store': createIfEnabled(createAppStore, env, APP_STORE_KEYS),
      'play-store': createIfEnabled(createPlayStore, env, PLAY_STORE_KEYS),
    },
  };
}
