jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Testing Library includes the glyph of a hidden icon in its parent's accessible name; phones do not.
jest.mock('@react-native-vector-icons/material-design-icons/static', () => ({
  MaterialDesignIcons: 'Icon',
}));

// The test renderer has no layout, so a cabinet fills the window until a test fires a layout event.
jest.mock('../../src/canvas/use-viewport.js', () => {
  const { useWindowDimensions } = require('react-native');
  const actual = jest.requireActual('../../src/canvas/use-viewport.js');
  return {
    useViewport() {
      const windowSize = useWindowDimensions();
      const { viewport, onLayout } = actual.useViewport();
      return { viewport: viewport ?? windowSize, onLayout };
    },
  };
});
