import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../common/theme.js';
import { DragOutline } from './drag-outline.js';
import { DrawerButton } from './drawer-button.js';
import { HighlightedDrawer } from './highlighted-drawer.js';

// An alert mark overlaps the next drawer, so its own drawer is raised.
const Z_INDEXES = {
  drawer: 0,
  alert: 1,
  scrim: 2,
  matching: 3,
  highlighted: 4,
};

function getEmphasis(drawerId, { selectedDrawerIds, matchingDrawerIds }) {
  if (selectedDrawerIds?.has(drawerId)) {
    return 'selected';
  }
  return matchingDrawerIds?.has(drawerId) ? 'matching' : undefined;
}

function getZIndex(emphasis, alertText) {
  if (emphasis === 'matching') {
    return Z_INDEXES.matching;
  }
  return alertText ? Z_INDEXES.alert : Z_INDEXES.drawer;
}

/** The native views above the canvas: every drawer, and the scrim that dims them. */
export function DrawerLayer({
  drawers,
  geometry,
  fontScale,
  pressHandlers,
  dragRegion,
  getDrawerStatus,
  highlightedDrawerId,
  matchingDrawerIds,
  selectedDrawerIds,
}) {
  const styles = useStyles();

  function renderDrawer(drawer) {
    const props = {
      drawer,
      geometry,
      fontScale,
      ...getDrawerStatus?.(drawer),
      ...pressHandlers,
    };
    if (drawer.id === highlightedDrawerId) {
      return (
        <HighlightedDrawer
          key={drawer.id}
          {...props}
          zIndex={Z_INDEXES.highlighted}
        />
      );
    }
    const emphasis = getEmphasis(drawer.id, {
      selectedDrawerIds,
      matchingDrawerIds,
    });
    return (
      <DrawerButton
        key={drawer.id}
        {...props}
        emphasis={emphasis}
        zIndex={getZIndex(emphasis, props.alertText)}
      />
    );
  }

  return (
    <>
      {drawers.map(renderDrawer)}
      {dragRegion && (
        <DragOutline
          region={dragRegion}
          geometry={geometry}
          zIndex={Z_INDEXES.highlighted}
        />
      )}
      {Boolean(highlightedDrawerId || matchingDrawerIds) && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.scrim,
            { borderRadius: geometry.frameRadius },
          ]}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    zIndex: Z_INDEXES.scrim,
    opacity: 0.58,
    backgroundColor: colors.cabinetFrame,
    pointerEvents: 'none',
  },
}));
