import chunk from 'lodash/chunk.js';
import { createConditionalBatch } from './compare-and-swap.js';

// Firestore's limit for the `in` operator.
export const MAX_QUERY_VALUE_COUNT = 30;

/** The subset of Firestore that inventory reads and commits use, addressed by path. */
export function createDocumentStore(firestore) {
  return {
    async getVersionedDocument(path) {
      const snapshot = await firestore.doc(path).get();
      return { data: snapshot.data(), version: snapshot.updateTime };
    },

    /** Returns each document's data in the order of `paths`, undefined where missing. */
    async getDocuments(paths) {
      const references = paths.map(path => firestore.doc(path));
      const snapshots = await firestore.getAll(...references);
      return snapshots.map(snapshot => snapshot.data());
    },

    /** Lists the documents whose `filter.field` is one of `filter.values`, or all. */
    async listDocuments(path, filter) {
      const collection = firestore.collection(path);
      const queries = filter
        ? chunk(filter.values, MAX_QUERY_VALUE_COUNT).map(values =>
            collection.where(filter.field, 'in', values),
          )
        : [collection];
      const results = await Promise.all(queries.map(query => query.get()));
      return results.flatMap(({ docs }) =>
        docs.map(snapshot => snapshot.data()),
      );
    },

    /** Writes `data` and `otherDocuments` atomically if `path` is still at `version`. */
    async compareAndSwap({ path, version, data }, otherDocuments) {
      const batch = createConditionalBatch(firestore.doc(path), version, data);
      for (const document of otherDocuments) {
        batch.set(firestore.doc(document.path), document.data);
      }
      await batch.commit();
    },
  };
}
