import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { getDrawerAddress } from '#domain/layout';
import { Cabinet } from '../../../src/canvas/cabinet.js';
import { listGridCells } from '../../../src/canvas/grid-regions.js';
import { ThemeProvider } from '../../../src/common/theme.js';

const GRID = { rowCount: 12, colCount: 12, cellAspectRatio: 1 };
const LAYOUT = {
  ...GRID,
  drawers: listGridCells(GRID).map(cell => ({
    ...cell,
    id: getDrawerAddress(cell),
    label: '',
  })),
};

jest.useFakeTimers();

/** Returns an array that receives the address of each pressed drawer. */
async function renderCabinet(viewport) {
  const pressedAddresses = [];
  await render(
    <GestureHandlerRootView>
      <ThemeProvider preference="light">
        <Cabinet
          layout={LAYOUT}
          onDrawerPress={({ id }) => pressedAddresses.push(id)}
        />
      </ThemeProvider>
    </GestureHandlerRootView>,
  );
  const [container] = screen.container.queryAll(view => view.props.onLayout);
  await fireEvent(container, 'layout', {
    nativeEvent: { layout: viewport },
  });
  return pressedAddresses;
}

async function tapDrawers(...taps) {
  for (const { address, pageX } of taps) {
    await fireEvent.press(screen.getByLabelText(address), {
      nativeEvent: { pageX, pageY: 250 },
    });
  }
  await act(() => jest.runOnlyPendingTimers());
}

test('quick taps on two drawers of a dense grid press both', async () => {
  const pressedAddresses = await renderCabinet({ width: 390, height: 500 });

  await tapDrawers(
    { address: 'F6', pageX: 180 },
    { address: 'F7', pageX: 210 },
  );

  expect(pressedAddresses).toEqual(['F6', 'F7']);
});

test('a double tap across a drawer’s edge presses no drawer', async () => {
  const pressedAddresses = await renderCabinet({ width: 390, height: 500 });

  await tapDrawers(
    { address: 'F6', pageX: 192 },
    { address: 'F7', pageX: 198 },
  );

  expect(pressedAddresses).toEqual([]);
});

test('shows row letters and column numbers when addresses do not fit', async () => {
  await renderCabinet({ width: 320, height: 230 });

  expect(screen.queryByText('L12')).not.toBeOnTheScreen();
  expect(
    screen.getAllByText(/^([A-L]|\d+)$/, { includeHiddenElements: true }),
  ).toHaveLength(24);
});
