import { AUTH_URL, FIREBASE_CONFIG, FUNCTIONS_URL } from './config.js';

async function postJson(url, body, headers) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `POST ${url} returned ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

/** Signs in with the password and returns the encoded ID token. */
export async function getIdToken({ email, password }) {
  const { idToken } = await postJson(
    `${AUTH_URL}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=${FIREBASE_CONFIG.apiKey}`,
    { email, password, returnSecureToken: true },
  );
  return idToken;
}

/** Calls a callable function in the emulator as `user` and returns its result. */
export async function callFunction(user, functionName, data) {
  const { result } = await postJson(
    `${FUNCTIONS_URL}/${functionName}`,
    { data },
    { Authorization: `Bearer ${await getIdToken(user)}` },
  );
  return result;
}
