import * as logger from 'firebase-functions/logger';
import truncate from 'lodash/truncate.js';

import { createUserError } from '../common/user-error.js';

const MAX_DESCRIPTOR_LENGTH = 500;

export async function hasPhotoConsent({ firestore }, userId) {
  const profile = await firestore.doc(`users/${userId}`).get();
  return profile.get('photoConsent') === 'granted';
}

/** The only caller of the describer, so no image is sent without consent. */
export async function describeImage(dependencies, userId, jpegBytes) {
  if (!(await hasPhotoConsent(dependencies, userId))) {
    throw createUserError(
      'failed-precondition',
      'photoConsent is not "granted"',
      'Turn on photo search in Account first.',
    );
  }
  if (!dependencies.photoDescriber) {
    throw createUserError(
      'failed-precondition',
      'photoDescriber is not configured',
      'Photo search isn’t available right now.',
    );
  }
  try {
    return await dependencies.photoDescriber.describeImage(jpegBytes);
  } catch (error) {
    logger.warn('photoDescriber.describeImage failed', error);
    throw createUserError(
      'unavailable',
      'The image could not be described',
      'That photo couldn’t be read. Try again, with the part filling the frame.',
    );
  }
}

/** Field names are left out, because every descriptor would match on them. */
export function formatDescriptor(description) {
  const { kind, synonyms, material, color, shape, markings } = description;
  const text = [kind, ...synonyms, material, color, shape, markings]
    .map(value => value.trim())
    .filter(Boolean)
    .join('; ');
  return truncate(text, { length: MAX_DESCRIPTOR_LENGTH }).toWellFormed();
}
