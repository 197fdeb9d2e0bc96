import { openJournal } from './journal.js';

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

function getStorageId(userId) {
  return `user-${userId}`;
}

export function clearUserStorage(services, userId) {
  services.openStorage(getStorageId(userId)).clearAll();
}

/** Opens one user's JSON key-value storage. Writing undefined removes a key. */
export function openUserStorage(services, userId) {
  const storage = services.openStorage(getStorageId(userId));

  function readValue(key) {
    const text = storage.getString(key);
    return text === undefined ? undefined : JSON.parse(text);
  }

  function writeValue(key, value) {
    if (value === undefined) {
      storage.remove(key);
    } else {
      storage.set(key, JSON.stringify(value));
    }
  }

  const storedVersion = readValue(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    writeValue(FORMAT_VERSION_KEY, FORMAT_VERSION);
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new RangeError(
      `formatVersion must be ${FORMAT_VERSION}, received ${storedVersion}`,
    );
  }

  return {
    listKeys: () => storage.getAllKeys(),
    readValue,
    writeValue,
    journal: openJournal({
      readValue,
      writeValue,
      hasKey: key => storage.getString(key) !== undefined,
    }),
  };
}

/**
 * Reads every `<collection>/<id>` key in one pass and returns a function that
 * gives the values of one collection.
 */
export function loadCollections(storage) {
  const keysByCollection = new Map();
  for (const key of storage.listKeys()) {
    const collection = key.slice(0, key.lastIndexOf('/'));
    const keys = keysByCollection.get(collection);
    if (keys) {
      keys.push(key);
    } else {
      keysByCollection.set(collection, [key]);
    }
  }
  return collection =>
    (keysByCollection.get(collection) ?? []).map(storage.readValue);
}
