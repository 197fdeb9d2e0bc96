import orderBy from 'lodash/orderBy.js';
import { createDefaultAccess, getRole } from '#domain/access';
import { CONFLICT_CODES } from '../functions/src/common/compare-and-swap.js';
import {
  commitChanges,
  commitRequestSchema,
} from '../functions/src/inventory/commit-changes.js';
import { readSharedOrganizer } from '../functions/src/sharing/shared-organizer.js';

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '<': (actual, expected) => actual < expected,
  '<=': (actual, expected) => actual <= expected,
  '>': (actual, expected) => actual > expected,
  '>=': (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
};

/** Copies `value` as the network does, so no object is shared with a client. */
function cloneJson(value) {
  return value === undefined ? undefined : JSON.parse(JSON.stringify(value));
}

function createMemoryDatabase() {
  const collections = new Map();
  const subscriptions = new Set();

  function getCollection(collectionPath) {
    if (!collections.has(collectionPath)) {
      collections.set(collectionPath, new Map());
    }
    return collections.get(collectionPath);
  }

  function getParentCollection(path) {
    return getCollection(path.slice(0, path.lastIndexOf('/')));
  }

  function getDocument(path) {
    return cloneJson(getParentCollection(path).get(path));
  }

  return {
    getDocument,

    /** Deletes the document when `data` is undefined. */
    setDocument(path, data) {
      if (data === undefined) {
        getParentCollection(path).delete(path);
      } else {
        getParentCollection(path).set(path, cloneJson(data));
      }
      [...subscriptions]
        .filter(subscription => subscription.path === path)
        .forEach(({ onData }) => onData(getDocument(path)));
    },

    subscribeToDocument(path, onData) {
      const subscription = { path, onData };
      subscriptions.add(subscription);
      onData(getDocument(path));
      return () => {
        subscriptions.delete(subscription);
      };
    },

    listDocuments(collectionPath, query = {}) {
      const {
        where = [],
        orderBy: [sortField, direction] = ['id'],
        limit,
      } = query;
      const documents = [...getCollection(collectionPath).values()].filter(
        data =>
          where.every(([field, operator, value]) =>
            OPERATORS[operator](data[field], value),
          ),
      );
      const sortedDocuments = orderBy(
        documents,
        [sortField, 'id'],
        [direction, direction],
      );
      return cloneJson(sortedDocuments.slice(0, limit));
    },
  };
}

/** The in-memory counterpart of `createDocumentStore`; `revision` serves as the version. */
function createMemoryDocumentStore(database) {
  return {
    async getVersionedDocument(path) {
      const data = database.getDocument(path);
      return { data, version: data?.revision };
    },
    async getDocuments(paths) {
      return paths.map(database.getDocument);
    },
    async listDocuments(path, filter) {
      const where = filter ? [[filter.field, 'in', filter.values]] : [];
      return database.listDocuments(path, { where });
    },
    async compareAndSwap({ path, version, data }, otherDocuments) {
      if (database.getDocument(path)?.revision !== version) {
        throw Object.assign(new Error(`${path} is not at version ${version}`), {
          code: CONFLICT_CODES.failedPrecondition,
        });
      }
      for (const document of [...otherDocuments, { path, data }]) {
        database.setDocument(document.path, document.data);
      }
    },
  };
}

/** Runs the server's real inventory logic over documents in memory. */
export function createMemoryServer({ getNow = () => Date.now() } = {}) {
  const database = createMemoryDatabase();
  const dependencies = {
    documentStore: createMemoryDocumentStore(database),
    getNow,
  };

  return {
    ...database,
    dependencies,

    async commitChanges(userId, data) {
      const request = commitRequestSchema.parse(cloneJson(data));
      const { response } = await commitChanges(dependencies, userId, request);
      return cloneJson(response);
    },

    async getSharedOrganizer(userId, request) {
      const access =
        database.getDocument(`access/${userId}`) ?? createDefaultAccess(userId);
      if (getRole(access, { userId, ...request }) === null) {
        throw Object.assign(
          new Error(`${userId} has no access to ${request.organizerId}`),
          { code: 'functions/permission-denied' },
        );
      }
      return cloneJson(await readSharedOrganizer(dependencies, request));
    },
  };
}
