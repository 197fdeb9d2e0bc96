import { HttpsError } from 'firebase-functions/https';
import isEqual from 'lodash/isEqual.js';
import { z } from 'zod';

import {
  getPhotoFileName,
  getPhotoUrl,
  PHOTO_URL_FIELDS,
  PHOTO_URL_PATTERN,
  PHOTO_VARIANTS,
} from '#domain/photos';
import { recordIdSchema, userIdSchema } from '#domain/schemas';
import { authenticateCaller } from '../common/caller.js';
import { updateDocument } from '../common/compare-and-swap.js';
import { eraseMedia } from './erase-media.js';
import { createJpegSchema } from './jpeg-schema.js';
import { canEditMedia, canViewMedia } from './media-access.js';
import { readMediaEntry, readMediaRecord } from './media-index.js';

const fileSchema = z.object({
  photoUrl: z.string().regex(PHOTO_URL_PATTERN),
  variant: z.enum(Object.keys(PHOTO_VARIANTS)),
});

const entrySchema = z.object({
  ownerId: userIdSchema,
  table: z.enum(Object.keys(PHOTO_URL_FIELDS)),
  recordId: recordIdSchema,
});

async function authenticateRequest(dependencies, request) {
  const idToken = request.headers.authorization?.replace(/^Bearer /, '') ?? '';
  const token = await dependencies.auth.verifyIdToken(idToken).catch(error => {
    throw new HttpsError('unauthenticated', error.message);
  });
  return authenticateCaller(dependencies, token);
}

function parseFile(request) {
  const [mediaId, variant] = request.path.split('/').slice(-2);
  return fileSchema.parse({ photoUrl: getPhotoUrl(mediaId), variant });
}

// A missing file and a forbidden one both give 404, which reveals neither.
async function downloadFile({ firestore, mediaStore }, caller, request) {
  const { photoUrl, variant } = parseFile(request);
  const entry = await readMediaEntry(firestore, photoUrl);
  const record = entry && (await readMediaRecord(firestore, photoUrl, entry));
  if (!record || !(await canViewMedia(firestore, caller, entry, record))) {
    return { status: 404 };
  }
  const body = await mediaStore.readFile(getPhotoFileName(photoUrl, variant));
  return body ? { status: 200, type: 'image/jpeg', body } : { status: 404 };
}

// The first upload ties the URL to its record, so no other record can claim it.
async function claimPhotoUrl(firestore, photoUrl, entry) {
  if (!(await readMediaRecord(firestore, photoUrl, entry))) {
    return false;
  }
  const storedEntry = await updateDocument(
    firestore.doc(photoUrl),
    existingEntry => existingEntry ?? entry,
  );
  return isEqual(storedEntry, entry);
}

async function uploadFile({ firestore, mediaStore }, caller, request) {
  const { photoUrl, variant } = parseFile(request);
  const entry = entrySchema.parse(request.query);
  const bytes = createJpegSchema(variant).parse(request.rawBody);
  if (!canEditMedia(caller, entry.ownerId)) {
    return { status: 403 };
  }
  if (!(await claimPhotoUrl(firestore, photoUrl, entry))) {
    return { status: 410 };
  }
  await mediaStore.saveFile(getPhotoFileName(photoUrl, variant), bytes);
  // A removal that was committed during the save could not erase this file.
  if (!(await readMediaRecord(firestore, photoUrl, entry))) {
    await eraseMedia(mediaStore, firestore.doc(photoUrl));
    return { status: 410 };
  }
  return { status: 200 };
}

const METHOD_HANDLERS = { GET: downloadFile, PUT: uploadFile };

/** Serves `/<mediaId>/<variant>` and resolves to `{ status, type?, body? }`. */
export async function handleMediaRequest(dependencies, request) {
  const handleMethod = METHOD_HANDLERS[request.method];
  if (!handleMethod) {
    return { status: 405 };
  }
  try {
    const caller = await authenticateRequest(dependencies, request);
    return await handleMethod(dependencies, caller, request);
  } catch (error) {
    // A missing second factor gives 401 too: the app drops an upload on 403.
    if (error instanceof HttpsError) {
      return { status: 401 };
    }
    if (error instanceof z.ZodError) {
      return { status: 400, body: z.prettifyError(error) };
    }
    throw error;
  }
}
