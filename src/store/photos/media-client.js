import { getMediaId, getPhotoFileName } from '#domain/photos';

// The record no longer holds the photo, or the user has lost access to it.
const REFUSAL_STATUSES = [403, 410];

async function createMediaRequest({ services }, photoUrl, variant) {
  const baseUrl = services.backend.getFunctionUrl('media');
  return {
    url: `${baseUrl}/${getMediaId(photoUrl)}/${variant}`,
    headers: { Authorization: `Bearer ${await services.auth.getIdToken()}` },
  };
}

export function openPhotoDirectory({ services, userId }) {
  return services.files.openDirectory(userId);
}

/** Resolves to the local URI, or null when the server offers no such file. */
export async function downloadPhotoFile(session, photoUrl, variant) {
  const request = await createMediaRequest(session, photoUrl, variant);
  const { status, uri } = await openPhotoDirectory(session).download(
    getPhotoFileName(photoUrl, variant),
    request,
  );
  if (status !== 200 && status !== 404) {
    throw new Error(`GET ${request.url} returned status ${status}`);
  }
  return uri;
}

/** Resolves when the server has stored the file or has refused it permanently. */
export async function uploadPhotoFile(session, upload, file) {
  const { photoUrl, ownerId, table, recordId } = upload;
  const { uri, variant, onProgress } = file;
  const request = await createMediaRequest(session, photoUrl, variant);
  const { status } = await session.services.files.upload(uri, {
    url: `${request.url}?${new URLSearchParams({ ownerId, table, recordId })}`,
    headers: { ...request.headers, 'Content-Type': 'image/jpeg' },
    onProgress,
  });
  if (status !== 200 && !REFUSAL_STATUSES.includes(status)) {
    throw new Error(`PUT ${request.url} returned status ${status}`);
  }
}
