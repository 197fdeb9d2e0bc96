import { StyleSheet } from 'react-native';
import { CardCell } from '../../common/card.js';
import { List } from '../../common/list.js';
import { OptionRow } from '../../common/row.js';
import { Sheet } from '../../common/sheet.js';
import { SPACING } from '../../common/theme.js';

/** Closes with the chosen one of `options`, each `{ label, value }`. */
export function FilterSheet({ title, options, selectedValue, onClose }) {
  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <List
        data={options}
        contentContainerStyle={styles.list}
        renderItem={({ item: option, index }) => (
          <CardCell isFirst={index === 0} isLast={index === options.length - 1}>
            <OptionRow
              title={option.label}
              isSelected={option.value === selectedValue}
              onPress={() => onClose(option)}
            />
          </CardCell>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: SPACING.xs } });
