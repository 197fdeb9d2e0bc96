import { getLocalValue, setLocalValue } from './local-values.js';

const ITEM_DRAFTS_KEY = 'itemDrafts';

function getDraftsByKey(session) {
  return getLocalValue(session, ITEM_DRAFTS_KEY) ?? {};
}

export function getItemDraft(session, draftKey) {
  return getDraftsByKey(session)[draftKey];
}

/** An undefined `draft` removes it. */
export function setItemDraft(session, draftKey, draft) {
  setLocalValue(session, ITEM_DRAFTS_KEY, {
    ...getDraftsByKey(session),
    [draftKey]: draft,
  });
}

export function countItemDrafts(session) {
  return Object.values(getDraftsByKey(session)).filter(Boolean).length;
}
