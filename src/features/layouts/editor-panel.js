import { StyleSheet, View } from 'react-native';

import { getDrawerAddress } from '#domain/layout';
import {
  MAX_DRAWER_LABEL_LENGTH,
  MAX_ORGANIZER_NAME_LENGTH,
} from '#domain/schemas';
import { formatCount } from '#domain/text';
import { Chip, ChipRow } from '../../common/chip.js';
import { ColorPicker } from '../../common/color-picker.js';
import { IconButton } from '../../common/icon-button.js';
import { Text } from '../../common/text.js';
import { TextField } from '../../common/text-field.js';
import { SIZES, SPACING } from '../../common/theme.js';
import { useLocalValue } from '../../store/hooks.js';
import { GridSizeSteppers } from './grid-size-controls.js';
import { canMergeDrawers } from './layout-draft.js';

const NO_RECENT_COLORS = [];

// `maxRatio` assigns a template's own cell proportions to the nearest shape.
const CELL_SHAPES = [
  { label: 'Tall', ratio: 0.7, maxRatio: 0.85 },
  { label: 'Square', ratio: 1, maxRatio: 1.1 },
  { label: 'Wide', ratio: 1.25, maxRatio: 1.8 },
  { label: 'Flat', ratio: 2.5, maxRatio: Infinity },
];

// Both panels have this structure and height, so selecting does not move the cabinet.
function Panel({ heading, field, children }) {
  return (
    <View style={styles.panel}>
      {heading}
      {field}
      <View style={styles.options}>{children}</View>
    </View>
  );
}

function PanelHeading({ caption, hint, hintColor = 'textMuted', children }) {
  return (
    <View style={styles.line}>
      <View accessible aria-live="polite" style={styles.fill}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Text variant="detail" color={hintColor}>
          {hint}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function OrganizerPanel({ editor, nameError, hasGridSize }) {
  const { name, cellAspectRatio, drawers } = editor.draft;
  const currentShape = CELL_SHAPES.find(
    ({ maxRatio }) => cellAspectRatio <= maxRatio,
  );
  return (
    <Panel
      heading={
        hasGridSize ? (
          <View style={styles.gridSize}>
            <GridSizeSteppers editor={editor} />
          </View>
        ) : (
          <PanelHeading
            caption={formatCount(drawers.length, 'drawer')}
            hint="Tap or drag to merge, label or color."
          />
        )
      }
      field={
        <TextField
          label="Name"
          value={name}
          error={nameError}
          maxLength={MAX_ORGANIZER_NAME_LENGTH}
          returnKeyType="done"
          selectTextOnFocus
          onChangeText={editor.setName}
        />
      }
    >
      <ChipRow isInset>
        <Text
          variant="detailStrong"
          color="textMuted"
          style={styles.shapeCaption}
        >
          Shape
        </Text>
        {CELL_SHAPES.map(shape => (
          <Chip
            key={shape.label}
            label={shape.label}
            aria-label={`${shape.label} drawers`}
            isSelected={shape === currentShape}
            onPress={() => editor.setCellAspectRatio(shape.ratio)}
          />
        ))}
      </ChipRow>
    </Panel>
  );
}

function getSelectionHint(drawers) {
  if (drawers.length === 1) {
    return { hint: 'Tap other drawers to add them.' };
  }
  if (canMergeDrawers(drawers)) {
    return { hint: 'Merge them, or give them a color.' };
  }
  return { hint: 'Only a rectangle can be merged.', hintColor: 'warning' };
}

export function SelectionPanel({ editor }) {
  const { draft, selectedDrawers, activeDrawer } = editor;
  const [recentColors, setRecentColors] = useLocalValue(
    'recentColors',
    NO_RECENT_COLORS,
  );
  const hasOneColor = selectedDrawers.every(
    ({ color }) => color === activeDrawer.color,
  );

  const address = getDrawerAddress(activeDrawer);
  const isSingle = selectedDrawers.length === 1;
  const subject = isSingle
    ? `Drawer ${address}`
    : formatCount(selectedDrawers.length, 'drawer');

  function selectNextDrawer() {
    const nextIndex = draft.drawers.indexOf(activeDrawer) + 1;
    editor.selectDrawers(draft.drawers.slice(nextIndex, nextIndex + 1));
  }

  return (
    <Panel
      heading={
        <PanelHeading
          caption={`${subject} selected`}
          {...getSelectionHint(selectedDrawers)}
        >
          <IconButton
            icon="close"
            label="Clear selection"
            onPress={() => editor.selectDrawers([])}
          />
        </PanelHeading>
      }
      field={
        <TextField
          label={isSingle ? 'Label' : `Label of ${address}`}
          value={activeDrawer.label}
          maxLength={MAX_DRAWER_LABEL_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={editor.setLabel}
          onSubmitEditing={selectNextDrawer}
        />
      }
    >
      <ColorPicker
        isClearable
        value={hasOneColor ? activeDrawer.color : null}
        recentColors={recentColors}
        onChange={editor.setColor}
        onRecentColorsChange={setRecentColors}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, marginTop: -SPACING.xs },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
  },
  fill: { flex: 1 },
  // On a 320-point phone, both steppers fit one line only with part of the padding.
  gridSize: { marginHorizontal: -SPACING.sm },
  options: {
    justifyContent: 'flex-end',
    minHeight: SIZES.touchTarget + SPACING.xs,
  },
  shapeCaption: { alignSelf: 'center' },
});
