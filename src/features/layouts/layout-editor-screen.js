import { useState } from 'react';

import { organizerFieldsSchema } from '#domain/schemas';
import { Cabinet } from '../../canvas/cabinet.js';
import { useKeyboardTop } from '../../common/keyboard-safe-view.js';
import { Screen } from '../../common/screen.js';
import { UnavailableScreen } from '../../common/unavailable-screen.js';
import { useIsShortWindow } from '../../components/use-is-short-window.js';
import { useInventory, useSession } from '../../store/hooks.js';
import { selectOrganizer } from '../../store/selectors.js';
import { OrganizerPanel, SelectionPanel } from './editor-panel.js';
import { getEditorSource } from './editor-source.js';
import { EditorToolbar } from './editor-toolbar.js';
import { GridSizeCard } from './grid-size-controls.js';
import { useDraftSaver } from './use-draft-saver.js';
import { useLayoutEditor } from './use-layout-editor.js';

function LayoutEditor({ params }) {
  const { inventory } = useSession();
  const isShortWindow = useIsShortWindow();
  const isKeyboardOpen = useKeyboardTop() > 0;
  const isCompact = isShortWindow || isKeyboardOpen;
  const [source] = useState(() => getEditorSource(inventory, params));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const editor = useLayoutEditor(source);
  const { draft } = editor;
  const saveOrganizer = useDraftSaver(draft, {
    ...source,
    shouldReplaceSample: params.shouldReplaceSample,
  });
  const nameResult = organizerFieldsSchema.shape.name.safeParse(draft.name);
  const nameError = nameResult.error?.issues[0].message;

  function handleSave() {
    setHasSubmitted(true);
    if (nameError) {
      // The name field shows only while nothing is selected.
      editor.selectDrawers([]);
    } else {
      saveOrganizer();
    }
  }

  return (
    <Screen
      title={source.baseOrganizer ? 'Edit layout' : 'New organizer'}
      subtitle={isShortWindow ? 'Tap or drag to select' : undefined}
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
            hasGridSize={isCompact}
            nameError={hasSubmitted ? nameError : undefined}
          />
        )
      }
    >
      {!isCompact && <GridSizeCard editor={editor} />}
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
