import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardCell } from '../../common/card.js';
import { List } from '../../common/list.js';
import { OptionRow } from '../../common/row.js';
import { Sheet } from '../../common/sheet.js';
import { SPACING } from '../../common/theme.js';

// A virtualized list needs a full-height sheet, which puts a short list out of thumb reach.
const MAX_UNVIRTUALIZED_OPTION_COUNT = 12;

/** Closes with the chosen one of `options`, each `{ label, value }`. */
export function FilterSheet({ title, options, selectedValue, onClose }) {
  const isVirtualized = options.length > MAX_UNVIRTUALIZED_OPTION_COUNT;

  function renderOption(option, index) {
    return (
      <CardCell isFirst={index === 0} isLast={index === options.length - 1}>
        <OptionRow
          title={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => onClose(option)}
        />
      </CardCell>
    );
  }

  return (
    <Sheet title={title} isScrollable={!isVirtualized} onClose={onClose}>
      {isVirtualized ? (
        <List
          data={options}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => renderOption(item, index)}
        />
      ) : (
        <View>
          {options.map((option, index) => (
            <Fragment key={index}>{renderOption(option, index)}</Fragment>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingTop: SPACING.xs } });
