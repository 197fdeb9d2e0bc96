import { CommonActions, useNavigation } from '@react-navigation/native';
import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';

import { formatCount } from '#domain/text';
import { useDiscardGuard } from '../../common/use-discard-guard.js';
import { useOverlays } from '../../common/use-overlays.js';
import { useOrganizerLimit } from '../../components/use-organizer-limit.js';
import { createOrganizer } from '../../store/actions/organizers.js';
import { saveDraft } from '../../store/actions/save-draft.js';
import { useSession } from '../../store/hooks.js';

/** Opens the new organizer directly above Home, so that Back skips the templates. */
function openCreatedOrganizer(navigation, organizerId) {
  navigation.dispatch(state =>
    CommonActions.reset({
      ...state,
      index: 1,
      routes: [state.routes[0], { name: 'Organizer', params: { organizerId } }],
    }),
  );
}

/** A drawer's photo does not carry over to the drawers that replace it. */
function getPhotoWarning(baseOrganizer, draft) {
  const replacedDrawers = differenceBy(
    baseOrganizer.drawers,
    draft.drawers,
    'id',
  );
  const photoCount = replacedDrawers.filter(({ photoUrl }) => photoUrl).length;
  if (photoCount === 0) {
    return null;
  }
  return {
    title: `Remove ${formatCount(photoCount, 'drawer photo')}?`,
    message:
      'Drawers that were merged, split or deleted lose their photo. Item photos are kept.',
    confirmLabel: 'Remove and save',
    isDestructive: true,
  };
}

/** Guards the unsaved `draft`, and returns the function that saves it and closes the editor. */
export function useDraftSaver(
  draft,
  { baseOrganizer, templateId, initialDraft, shouldReplaceSample },
) {
  const session = useSession();
  const navigation = useNavigation();
  const { showConfirmation } = useOverlays();
  const checkOrganizerLimit = useOrganizerLimit();
  const allowExit = useDiscardGuard(!isEqual(draft, initialDraft));

  async function saveNewOrganizer() {
    if (!(await checkOrganizerLimit({ shouldReplaceSample }))) {
      return;
    }
    const { refusal, organizerId } = createOrganizer(session, {
      ...omit(draft, 'transfers'),
      templateId,
    });
    if (!refusal) {
      allowExit();
      openCreatedOrganizer(navigation, organizerId);
    }
  }

  async function saveExistingOrganizer() {
    const photoWarning = getPhotoWarning(baseOrganizer, draft);
    if (photoWarning && !(await showConfirmation(photoWarning))) {
      return;
    }
    if (saveDraft(session, draft, baseOrganizer)) {
      allowExit();
      navigation.goBack();
    }
  }

  return async function saveOrganizer() {
    // A second press during the closing transition must not save again.
    if (navigation.isFocused()) {
      await (baseOrganizer ? saveExistingOrganizer() : saveNewOrganizer());
    }
  };
}
