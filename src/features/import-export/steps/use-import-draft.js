import { useMemo, useState } from 'react';
import union from 'lodash/union.js';
import {
  useInventory,
  useSession,
  useSessionState,
} from '../../../store/hooks.js';
import { selectOrganizers } from '../../../store/selectors.js';
import { parseCsvTable } from '../csv-parser.js';
import { readDestination } from '../plan/destination.js';
import {
  getOrganizerQuestion,
  suggestOrganizerName,
} from './organizer-question.js';

function selectDestinationOwnerIds(inventory, userId) {
  const memberIds = selectOrganizers(inventory)
    .filter(({ role }) => role === 'member')
    .map(({ ownerId }) => ownerId);
  return union([userId], memberIds);
}

/** Holds the user's choices for one file, and the rows and destination that follow. */
export function useImportDraft(file, mapping) {
  const session = useSession();
  const accountPlan = useSessionState(state => state.plan);
  const ownerIds = useInventory(selectDestinationOwnerIds, session.userId);
  const [choices, setChoices] = useState({
    answers: {},
    ownerId: session.userId,
    organizerKey: null,
    newOrganizerName: suggestOrganizerName(file.name),
    quantityMode: 'replace',
    shouldKeepUnknownDrawers: false,
  });
  const { answers, ownerId } = choices;
  const source = useMemo(
    () => file.source ?? parseCsvTable(file.table, mapping, answers),
    [file, mapping, answers],
  );
  const destination = useMemo(
    () => readDestination(session, { ownerId, accountPlan }),
    [session, ownerId, accountPlan],
  );
  return {
    source,
    destination,
    ownerIds,
    choices,
    organizerQuestion: getOrganizerQuestion(source, destination, choices),
    updateChoices: changes =>
      setChoices(previous => ({ ...previous, ...changes })),
  };
}
