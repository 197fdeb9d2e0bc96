import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_GRID_SIZE, MIN_GRID_SIZE } from '#domain/layout';
import { Card } from '../../common/card.js';
import { Icon } from '../../common/icon.js';
import { Stepper } from '../../common/stepper.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';

// In a narrower window icons replace the captions, so both steppers keep one line.
const MIN_CAPTION_WINDOW_WIDTH = 390;

function SizeStepper({ caption, icon, label, value, onChange }) {
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.field}>
      {width / fontScale >= MIN_CAPTION_WINDOW_WIDTH ? (
        <Text aria-hidden variant="detailStrong" style={styles.caption}>
          {caption}
        </Text>
      ) : (
        <Icon name={icon} size={16} color="textMuted" />
      )}
      <Stepper
        label={label}
        fieldLabel={label}
        value={value}
        min={MIN_GRID_SIZE}
        max={MAX_GRID_SIZE}
        onChange={onChange}
      />
    </View>
  );
}

export function GridSizeSteppers({ editor }) {
  const { rowCount, colCount } = editor.draft;
  return (
    <View style={styles.steppers}>
      <SizeStepper
        caption="Rows"
        icon="arrow-up-down"
        label="Rows"
        value={rowCount}
        onChange={value => editor.setGridSize({ rowCount: value, colCount })}
      />
      <SizeStepper
        caption="Cols"
        icon="arrow-left-right"
        label="Columns"
        value={colCount}
        onChange={value => editor.setGridSize({ rowCount, colCount: value })}
      />
    </View>
  );
}

export function GridSizeCard({ editor }) {
  return (
    <Card style={styles.card}>
      <GridSizeSteppers editor={editor} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    marginTop: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  steppers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: SPACING.xs,
  },
  field: { flexDirection: 'row', alignItems: 'center' },
  caption: { marginRight: SPACING.xs },
});
