import { StyleSheet, View } from 'react-native';
import { Icon } from '../../common/icon.js';
import { Text } from '../../common/text.js';
import { SIZES, SPACING } from '../../common/theme.js';
import { Touchable } from '../../common/touchable.js';
import { getDrawerName } from '../../components/drawer-names.js';

/** Links to the drawers before and after `drawer` in reading order. */
export function AdjacentDrawers({ drawer, onSelect }) {
  const { drawers } = drawer.organizer;
  const index = drawers.findIndex(({ id }) => id === drawer.id);
  return (
    <View style={styles.links}>
      <DrawerLink
        label="Previous drawer"
        icon="chevron-left"
        drawer={drawers[index - 1]}
        onSelect={onSelect}
      />
      <DrawerLink
        label="Next drawer"
        icon="chevron-right"
        drawer={drawers[index + 1]}
        onSelect={onSelect}
        style={styles.nextLink}
      />
    </View>
  );
}

function DrawerLink({ label, icon, drawer, onSelect, style }) {
  if (!drawer) {
    return <View style={styles.link} />;
  }
  return (
    <Touchable
      aria-label={`${label}: ${getDrawerName(drawer)}`}
      onPress={() => onSelect(drawer.id)}
      style={[styles.link, style]}
    >
      <Icon name={icon} />
      <Text
        variant="bodyStrong"
        color="primary"
        numberOfLines={1}
        style={styles.name}
      >
        {getDrawerName(drawer)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets extend into the footer's padding.
  links: { flexDirection: 'row', gap: SPACING.lg, margin: -SPACING.sm },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
  },
  nextLink: { flexDirection: 'row-reverse' },
  name: { flexShrink: 1 },
});
