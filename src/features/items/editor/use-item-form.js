import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { zodResolver } from '@hookform/resolvers/zod';
import cloneDeep from 'lodash/cloneDeep.js';
import isEqual from 'lodash/isEqual.js';
import { useSession } from '../../../store/hooks.js';
import { getItemDraft, setItemDraft } from '../../../store/item-drafts.js';
import { discardDraftPhotos } from '../../../store/photos/photo-actions.js';
import { itemFormSchema } from './item-form-schema.js';
import { createInitialValues } from './item-form-values.js';

// A prefilled editor has a draft of its own, so it neither shows nor overwrites the blank editor's.
function getDraftKey({ itemId, sourceItemId, barcode, name }) {
  return itemId
    ? `itemDraft/${itemId}`
    : `newItemDraft/${sourceItemId ?? barcode ?? name ?? ''}`;
}

/** The item form for the editor's route `params`. Every change is stored on the device as a draft. */
export function useItemForm(params) {
  const session = useSession();
  const draftKey = getDraftKey(params);
  const [restoredDraft] = useState(() => getItemDraft(session, draftKey));
  const [baseValues] = useState(
    () => restoredDraft?.baseValues ?? createInitialValues(session, params),
  );
  const [hasDraft, setHasDraft] = useState(Boolean(restoredDraft));
  const form = useForm({
    defaultValues: restoredDraft?.values ?? baseValues,
    resolver: zodResolver(itemFormSchema, undefined, { raw: true }),
  });
  const { subscribe } = form;
  const unsubscribeRef = useRef(null);

  useEffect(() => {
    function storeDraft({ values }) {
      const draft = isEqual(values, baseValues)
        ? undefined
        : { baseValues, values: cloneDeep(values) };
      setItemDraft(session, draftKey, draft);
      setHasDraft(Boolean(draft));
    }
    unsubscribeRef.current = subscribe({
      formState: { values: true },
      callback: storeDraft,
    });
    return unsubscribeRef.current;
  }, [subscribe, session, draftKey, baseValues]);

  function removeDraft() {
    // A form event during the closing transition would store the draft again.
    unsubscribeRef.current();
    discardDraftPhotos(session, form.getValues('photoUrls'));
    setItemDraft(session, draftKey, undefined);
  }

  return {
    form,
    baseValues,
    hasDraft,
    isRestored: Boolean(restoredDraft),
    removeDraft,
  };
}
