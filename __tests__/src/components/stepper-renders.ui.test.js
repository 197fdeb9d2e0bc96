import { screen, waitFor } from '@testing-library/react-native';
import countBy from 'lodash/countBy.js';
import * as textModule from '../../../src/common/text.js';
import { pressButtons } from '../../../test/buttons.js';
import { createInventory } from '../../../test/factories.js';
import { renderApp } from '../../../test/render-app.js';

// Every screen, tile and row renders a Text, so its calls count their renders.
const textSpy = jest.spyOn(textModule, 'Text');

const inventory = createInventory({
  items: [
    { name: 'M3 nut', stock: { A1: 10 } },
    { name: 'M4 nut', stock: { A1: 20 } },
    { name: 'Washer', stock: { A1: 30 } },
  ],
});

function listRenderedTexts() {
  return textSpy.mock.calls
    .map(([{ children }]) => children)
    .filter(children => typeof children === 'string');
}

/** Stacks Home, Search, Organizer and Drawer, then increases `itemName` and waits for the sync. */
async function recordStepperTap(itemName) {
  const { user, server } = await renderApp({ inventory });
  await pressButtons(user, 'Find an item');
  await user.paste(await screen.findByRole('searchbox'), 'nut');
  await pressButtons(user, /^M3 nut, 10 in A1/, 'Open drawer');
  await screen.findByRole('button', { name: 'Washer: 30' });
  const querySpy = jest.spyOn(server, 'listDocuments');
  textSpy.mockClear();

  await pressButtons(user, `Increase ${itemName}`);
  await waitFor(() => expect(querySpy).toHaveBeenCalled());
  return listRenderedTexts();
}

test('a stepper tap renders only its row and the notice', async () => {
  const texts = await recordStepperTap('Washer');

  // The row renders for the tap and again for the server's copy of the record.
  expect(countBy(texts)).toEqual({
    Washer: 2,
    31: 2,
    'Added 1 of Washer': expect.any(Number),
    Undo: expect.any(Number),
  });
});

test('screens lower in the stack render only the quantities of that item', async () => {
  const texts = await recordStepperTap('M3 nut');

  const rowTexts = ['M3 nut', '11'];
  const noticeTexts = ['Added 1 of M3 nut', 'Undo'];
  const searchResultTexts = ['A1', 'Bench cabinet', '· 11'];
  const resultPanelTexts = ['Top row, far left', 'Open drawer'];
  expect(new Set(texts)).toEqual(
    new Set([
      ...rowTexts,
      ...noticeTexts,
      ...searchResultTexts,
      ...resultPanelTexts,
    ]),
  );
});
