import { v4 as createUuid } from 'uuid';
import { createDelete, createRestore, createUpsert } from '#domain/changes';
import { submitChanges, submitRecordChanges } from './submit.js';

export function createCategory(session, { ownerId = session.userId, fields }) {
  const categoryId = createUuid();
  const result = submitChanges(session, {
    ownerId,
    description: `Add the category “${fields.name}”`,
    changes: [createUpsert('categories', categoryId, fields)],
  });
  return result.refusal ? result : { categoryId };
}

export function updateCategory(session, categoryId, fields) {
  return submitRecordChanges(session, 'categories', categoryId, category => ({
    description: `Edit the category “${category.name}”`,
    changes: [createUpsert('categories', categoryId, fields)],
  }));
}

/** Its items keep their `categoryId` and are shown without a category. */
export function deleteCategory(session, categoryId) {
  return submitRecordChanges(session, 'categories', categoryId, category => ({
    description: `Delete the category “${category.name}”`,
    changes: [createDelete('categories', categoryId)],
    undoChanges: [createRestore('categories', categoryId)],
  }));
}
