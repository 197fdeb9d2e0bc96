import { useState } from 'react';
import difference from 'lodash/difference.js';
import { formatCount } from '#domain/text';
import { formatNumber } from '../../common/formatting.js';
import { showNotice } from '../../common/notices.js';
import { useServices } from '../../common/services-context.js';
import { useDiscardGuard } from '../../common/use-discard-guard.js';
import { useSession } from '../../store/hooks.js';
import { addEntries } from './add-entries.js';
import { parseEntries } from './entry-parser.js';

const NO_ITEM_IDS = [];

/** The state of the entry field. `addedItemIds` are the items entered in `drawer`, oldest first. */
export function useQuickEntry(drawer) {
  const session = useSession();
  const { haptics } = useServices();
  const [text, setText] = useState('');
  const [additions, setAdditions] = useState(null);
  const addedItemIds =
    additions?.drawerId === drawer.id ? additions.itemIds : NO_ITEM_IDS;
  const { entries, error } = parseEntries(text);

  useDiscardGuard(text.trim() !== '', {
    title: 'Discard what you typed?',
    message: 'It has not been added to the drawer.',
  });

  function submitEntries(submittedEntries) {
    if (submittedEntries.length === 0) {
      return;
    }
    const result = addEntries(session, drawer, submittedEntries);
    if (result.refusal) {
      return;
    }
    haptics.trigger('success');
    setText('');
    setAdditions({
      drawerId: drawer.id,
      itemIds: [...difference(addedItemIds, result.itemIds), ...result.itemIds],
    });
    showAdditionNotice(submittedEntries, result);
  }

  return { text, setText, entries, error, addedItemIds, submitEntries };
}

// One new item needs no notice: its row appears above the field.
function showAdditionNotice(entries, { newItemCount, undo }) {
  if (entries.length > 1) {
    const message = `Added ${formatCount(entries.length, 'item')}`;
    showNotice({ message, onUndo: undo });
  } else if (newItemCount === 0) {
    const [{ name, quantity }] = entries;
    const message = `Added ${formatNumber(quantity)} of ${name}`;
    showNotice({ message, onUndo: undo });
  }
}
