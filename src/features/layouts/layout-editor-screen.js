import { useState } from 'react';
import { CommonActions, useNavigation } from '@react-navigation/native';
import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';

import { organizerFieldsSchema } from '#domain/schemas';
import { formatCount } from '#domain/text';
import { Cabinet } from '../../canvas/cabinet.js';
import { Screen } from '../../common/screen.js';
import { UnavailableScreen } from '../../common/unavailable-screen.js';
import { useDiscardGuard } from '../../common/use-discard-guard.js';
import { useOverlays } from '../../common/use-overlays.js';
import { useOrganizerLimit } from '../../components/use-organizer-limit.js';
import { createOrganizer } from '../../store/actions/organizers.js';
import { useInventory, useSession } from '../../store/hooks.js';
import { selectOrganizer } from '../../store/selectors.js';
import { OrganizerPanel, SelectionPanel } from './editor-panel.js';
import { getEditorSource } from './editor-source.js';
import { EditorToolbar } from './editor-toolbar.js';
import { GridSizeCard } from './grid-size-card.js';
import { saveDraft } from './save-draft.js';
import { useLayoutEditor } from './use-layout-editor.js';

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

function LayoutEditor({ params }) {
  const session = useSession();
  const navigation = useNavigation();
  const { showConfirmation } = useOverlays();
  const checkOrganizerLimit = useOrganizerLimit();
  const [source] = useState(() => getEditorSource(session.inventory, params));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const editor = useLayoutEditor({
    ...source,
    initialDrawerId: params.drawerId,
  });
  const { draft } = editor;
  const { baseOrganizer, templateId } = source;
  const allowExit = useDiscardGuard(!isEqual(draft, source.initialDraft));
  const nameError = organizerFieldsSchema.shape.name.safeParse(draft.name).error
    ?.issues[0].message;

  async function saveNewOrganizer() {
    if (!(await checkOrganizerLimit())) {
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

  function handleSave() {
    // A second press during the closing transition must not save again.
    if (!navigation.isFocused()) {
      return;
    }
    setHasSubmitted(true);
    if (nameError) {
      // The name field shows only while nothing is selected.
      editor.selectDrawers([]);
    } else if (baseOrganizer) {
      saveExistingOrganizer();
    } else {
      saveNewOrganizer();
    }
  }

  return (
    <Screen
      title={baseOrganizer ? 'Edit layout' : 'New organizer'}
      leading="cancel"
      actions={[{ label: 'Save', onPress: handleSave }]}
      toolbar={<EditorToolbar editor={editor} />}
      hasPegboard
      footer={
        editor.activeDrawer ? (
          <SelectionPanel editor={editor} />
        ) : (
          <OrganizerPanel
            editor={editor}
            nameError={hasSubmitted ? nameError : undefined}
          />
        )
      }
    >
      <GridSizeCard
        rowCount={draft.rowCount}
        colCount={draft.colCount}
        onChange={editor.setGridSize}
      />
      <Cabinet
        layout={draft}
        selectedDrawerIds={new Set(editor.selectedDrawers.map(({ id }) => id))}
        getDrawerStatus={({ id }) => ({ itemCount: editor.itemCounts[id] })}
        onDrawerPress={editor.toggleDrawer}
        onDragSelect={editor.selectDrawers}
      />
    </Screen>
  );
}

export function LayoutEditorScreen({ route: { params = {} } }) {
  const organizer = useInventory(selectOrganizer, params.organizerId);
  if (params.organizerId && (!organizer || organizer.role === 'guest')) {
    return (
      <UnavailableScreen
        title="Edit layout"
        heading="This layout can’t be edited"
        message="The organizer was deleted, or you can no longer change it."
      />
    );
  }
  return <LayoutEditor params={params} />;
}
