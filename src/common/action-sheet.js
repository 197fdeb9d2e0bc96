import { Card } from './card.js';
import { Icon } from './icon.js';
import { Row } from './row.js';
import { Sheet } from './sheet.js';

/** `groups` is an array of action arrays. Falsy actions and empty groups are skipped. */
export function ActionSheet({ groups, onClose, ...sheetProps }) {
  const visibleGroups = groups
    .filter(Boolean)
    .map(actions => actions.filter(Boolean))
    .filter(actions => actions.length > 0);

  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {visibleGroups.map((actions, groupIndex) => (
        <Card key={groupIndex}>
          {actions.map((action, actionIndex) => (
            <Row
              key={actionIndex}
              title={action.label}
              subtitle={action.subtitle}
              icon={action.icon}
              tone={action.isDestructive ? 'danger' : 'action'}
              aria-selected={action.isSelected}
              accessory={action.isSelected && <Icon name="check" />}
              onPress={() => runAction(action)}
            />
          ))}
        </Card>
      ))}
    </Sheet>
  );
}
