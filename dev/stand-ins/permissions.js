const getStorageKey = name => `drawerdex-permission-${name}`;

export function getPermission(name) {
  return localStorage.getItem(getStorageKey(name)) ?? 'undetermined';
}

export function setPermission(name, status) {
  localStorage.setItem(getStorageKey(name), status);
}

export async function requestPermission(name) {
  if (getPermission(name) === 'undetermined') {
    setPermission(name, 'granted');
  }
  return getPermission(name);
}
