import { Card } from '../../common/card.js';
import { CardList } from '../../common/list.js';
import { OptionRow } from '../../common/row.js';
import { Sheet } from '../../common/sheet.js';

// A virtualized list needs a full-height sheet, which puts a short list out of thumb reach.
const MAX_UNVIRTUALIZED_OPTION_COUNT = 12;

/** Closes with the chosen one of `options`, each `{ label, value }`. */
export function FilterSheet({ title, options, selectedValue, onClose }) {
  const isVirtualized = options.length > MAX_UNVIRTUALIZED_OPTION_COUNT;

  function renderOption(option) {
    return (
      <OptionRow
        key={option.value}
        title={option.label}
        isSelected={option.value === selectedValue}
        onPress={() => onClose(option)}
      />
    );
  }

  return (
    <Sheet title={title} isScrollable={!isVirtualized} onClose={onClose}>
      {isVirtualized ? (
        <CardList data={options} renderRow={renderOption} />
      ) : (
        <Card>{options.map(renderOption)}</Card>
      )}
    </Sheet>
  );
}
