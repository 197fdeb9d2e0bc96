import { Toolbar } from '../../common/toolbar.js';
import { canMergeDrawers, isMergedDrawer } from './layout-draft.js';

export function EditorToolbar({ editor }) {
  const { selectedDrawers, itemCounts } = editor;
  const isBlank = drawer =>
    !drawer.label &&
    !drawer.color &&
    !isMergedDrawer(drawer) &&
    itemCounts[drawer.id] === 0;
  return (
    <Toolbar
      actions={[
        {
          label: 'Merge',
          icon: 'table-merge-cells',
          accessibilityHint: 'Joins selected drawers that form a rectangle',
          isDisabled: !canMergeDrawers(selectedDrawers),
          onPress: editor.mergeSelection,
        },
        {
          label: 'Split',
          icon: 'table-split-cell',
          isDisabled: !selectedDrawers.some(isMergedDrawer),
          onPress: editor.splitSelection,
        },
        {
          label: 'Delete',
          icon: 'trash-can-outline',
          isDisabled: selectedDrawers.every(isBlank),
          onPress: editor.deleteSelection,
        },
        {
          label: 'Undo',
          icon: 'undo',
          isDisabled: !editor.canUndo,
          onPress: editor.undoEdit,
        },
        {
          label: 'Redo',
          icon: 'redo',
          isDisabled: !editor.canRedo,
          onPress: editor.redoEdit,
        },
      ]}
    />
  );
}
