import { doc as getListenerReference, onSnapshot } from 'firebase/firestore';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  updateDoc,
  where,
} from 'firebase/firestore/lite';
import { applyTimeout } from './timeout.js';

const PAGE_SIZE = 500;
const PAGE_TIMEOUT_MS = 60_000;

/**
 * Listeners use the full SDK. Reads and writes use the lite SDK, which has no
 * cache and therefore never answers with stale data.
 */
export function createDatabaseService({ firestore, liteFirestore }) {
  function subscribeToDocument(path, onData, onError) {
    return onSnapshot(
      getListenerReference(firestore, path),
      { includeMetadataChanges: true },
      snapshot => {
        // Offline, the empty cache reports every document as missing.
        if (!snapshot.metadata.fromCache) {
          onData(snapshot.data() ?? null);
        }
      },
      onError,
    );
  }

  async function getDocument(path) {
    const snapshot = await applyTimeout(getDoc(doc(liteFirestore, path)));
    return snapshot.data() ?? null;
  }

  function updateDocument(path, fields) {
    return applyTimeout(updateDoc(doc(liteFirestore, path), fields));
  }

  /** Reads page by page, up to `options.limit` documents or all of them. */
  async function listDocuments(path, options = {}) {
    const { where: filters = [], limit: maxCount = Infinity } = options;
    let pageQuery = query(
      collection(liteFirestore, path),
      ...filters.map(filter => where(...filter)),
      ...(options.orderBy ? [orderBy(...options.orderBy)] : []),
    );
    const documents = [];
    while (documents.length < maxCount) {
      const pageSize = Math.min(PAGE_SIZE, maxCount - documents.length);
      const page = await applyTimeout(
        getDocs(query(pageQuery, limit(pageSize))),
        PAGE_TIMEOUT_MS,
      );
      documents.push(...page.docs.map(snapshot => snapshot.data()));
      if (page.size < pageSize) {
        break;
      }
      pageQuery = query(pageQuery, startAfter(page.docs.at(-1)));
    }
    return documents;
  }

  return { subscribeToDocument, getDocument, updateDocument, listDocuments };
}
