import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DrawerLocator } from '../canvas/drawer-locator.js';
import { IconTile } from '../common/icon-tile.js';
import { Row } from '../common/row.js';
import { Text } from '../common/text.js';
import { SPACING } from '../common/theme.js';
import { DrawerAddressTag } from './drawer-address-tag.js';
import { getDrawerTitle } from './drawer-names.js';

export const UNSORTED_ICON = 'tray-full';
const LOCATOR_SIZE = 46;

// In a narrower window, a picture would push a trailing stepper to a second line.
const MIN_FULL_ROW_WINDOW_WIDTH = 360;

function LocationPicture({ drawer }) {
  return drawer ? (
    <DrawerLocator
      layout={drawer.organizer}
      drawer={drawer}
      size={LOCATOR_SIZE}
    />
  ) : (
    <IconTile icon={UNSORTED_ICON} size={LOCATOR_SIZE} />
  );
}

/** A row that shows `drawer` in its cabinet. A `null` drawer is Unsorted. */
export function LocationRow({
  drawer,
  title,
  subtitle = drawer?.organizer.name ?? 'Not in a drawer yet',
  ...rowProps
}) {
  const { width } = useWindowDimensions();
  const hasPicture = !rowProps.trailing || width >= MIN_FULL_ROW_WINDOW_WIDTH;
  // The default title of a drawer without a label already holds its address.
  const hasAddressTag = Boolean(drawer && (title || drawer.label));
  return (
    <Row
      {...rowProps}
      leading={hasPicture && <LocationPicture drawer={drawer} />}
      title={
        <View style={styles.titleLine}>
          {hasAddressTag && <DrawerAddressTag address={drawer.address} />}
          <Text variant="title" style={styles.title}>
            {title ?? getDrawerTitle(drawer)}
          </Text>
        </View>
      }
      subtitle={subtitle}
    />
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
