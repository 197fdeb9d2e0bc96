import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';

import { createUpsert } from '#domain/changes';
import { getMediaId, getPhotoUrl } from '#domain/photos';
import { handleMediaRequest } from '../functions/src/photos/media-handler.js';
import {
  commitAs,
  createTestDependencies,
  firestore,
  getIdToken,
} from './emulator.js';

export const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0xe0]);

export async function sendMediaRequest(user, photoUrl, options = {}) {
  const { method = 'GET', variant = 'full', query, rawBody } = options;
  return handleMediaRequest(createTestDependencies(), {
    method,
    path: `/${getMediaId(photoUrl)}/${variant}`,
    headers: user ? { authorization: `Bearer ${await getIdToken(user)}` } : {},
    query,
    rawBody,
  });
}

export function uploadPhoto(user, { photoUrl, ...query }, options) {
  return sendMediaRequest(user, photoUrl, {
    method: 'PUT',
    query,
    rawBody: JPEG_BYTES,
    ...options,
  });
}

/** Commits a photo of `itemId`, or of the organizer or drawer `recordId`. */
export async function commitPhoto(
  user,
  {
    itemId,
    table = 'itemPhotos',
    recordId = randomUUID(),
    ownerId = user.userId,
    photoUrl = getPhotoUrl(randomUUID()),
  },
) {
  const fields = itemId ? { itemId, url: photoUrl, position: 0 } : { photoUrl };
  await commitAs(user, [createUpsert(table, recordId, fields)], { ownerId });
  return { photoUrl, ownerId, table, recordId };
}

export async function addUploadedPhoto(user, target) {
  const photo = await commitPhoto(user, target);
  await uploadPhoto(user, photo);
  return photo;
}

export function grantMemberAccess(member, owner) {
  return firestore
    .doc(`access/${member.userId}`)
    .update({ ownerIds: FieldValue.arrayUnion(owner.userId) });
}
