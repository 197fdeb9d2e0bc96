import { StyleSheet, View } from 'react-native';

import { MAX_GRID_SIZE, MIN_GRID_SIZE } from '#domain/layout';
import { Card } from '../../common/card.js';
import { Stepper } from '../../common/stepper.js';
import { Text } from '../../common/text.js';
import { SPACING } from '../../common/theme.js';

function SizeStepper({ caption, label, value, onChange }) {
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="detailStrong">
        {caption}
      </Text>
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

export function GridSizeCard({ rowCount, colCount, onChange }) {
  return (
    <Card isPadded style={styles.card}>
      <SizeStepper
        caption="Rows"
        label="Rows"
        value={rowCount}
        onChange={value => onChange({ rowCount: value, colCount })}
      />
      <SizeStepper
        caption="Cols"
        label="Columns"
        value={colCount}
        onChange={value => onChange({ rowCount, colCount: value })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    marginTop: SPACING.md,
    marginHorizontal: SPACING.lg,
    padding: 6,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
});
