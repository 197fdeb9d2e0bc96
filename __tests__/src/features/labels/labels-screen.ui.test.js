import { act, screen, waitFor } from '@testing-library/react-native';
import { PDFDocument } from 'pdf-lib';
import { getButton } from '../../../../test/buttons.js';
import { renderGuestApp } from '../../../../test/catalog-screens.js';
import {
  createInventory,
  getDrawerId,
  ORGANIZER_ID,
} from '../../../../test/factories.js';
import { launchApp, renderApp } from '../../../../test/render-app.js';

const PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

const findPreview = () => screen.findByRole('button', { name: /^Page/ });

function createLabelsRoute(params) {
  return { name: 'Labels', params: { organizerId: ORGANIZER_ID, ...params } };
}

async function renderLabels({
  organizer = { labels: { A2: 'Nuts' } },
  params,
} = {}) {
  const app = await renderApp({
    inventory: createInventory({ organizers: [organizer] }),
    initialRoute: createLabelsRoute(params),
  });
  await findPreview();
  return app;
}

/** Prints 16 labels. The job stops at the last one until `resumeJob` is called. */
async function startPausedJob() {
  const app = await renderLabels({
    organizer: { rowCount: 4, colCount: 4, labels: { D4: '邮箱' } },
  });
  let resolveImage;
  app.services.labelFont.renderTextImage.mockReturnValue(
    new Promise(resolve => {
      resolveImage = resolve;
    }),
  );
  await app.user.press(getButton('Print'));
  await screen.findByRole('progressbar');
  const resumeJob = () =>
    act(async () => resolveImage({ pngBytes: PIXEL_PNG, baseline: 1 }));
  return { ...app, resumeJob };
}

async function waitForOutput(outputMock) {
  await waitFor(() => expect(outputMock).toHaveBeenCalled());
  await waitFor(() => expect(getButton('Print')).toBeEnabled());
  return outputMock.mock.calls[0][0];
}

test('previews a label for every drawer', async () => {
  await renderLabels();

  expect(await findPreview()).toHaveAccessibleName('Page 1 of 1, 6 labels');
});

test('previews only the drawer that it was opened from', async () => {
  await renderLabels({ params: { drawerId: getDrawerId('B1') } });

  expect(await findPreview()).toHaveAccessibleName('Page 1 of 1, 1 label');
});

test('previews the drawers chosen on the cabinet', async () => {
  const { user } = await renderLabels();

  await user.press(getButton(/^Drawers/));
  await user.press(getButton('Named'));
  await user.press(getButton(/^B3\b/));
  await user.press(getButton('Done'));

  expect(await findPreview()).toHaveAccessibleName('Page 1 of 1, 2 labels');
});

test('disables printing while no drawer is chosen', async () => {
  const { user } = await renderLabels();

  await user.press(getButton(/^Drawers/));
  await user.press(getButton('None'));
  await user.press(getButton('Done'));

  expect(screen.getByText('No drawers chosen')).toBeOnTheScreen();
  expect(getButton('Print')).toBeDisabled();
});

test('previews the second page when a used sheet runs out', async () => {
  const { user } = await renderLabels();
  await user.press(getButton('Start at label: 1'));
  await user.paste(screen.getByLabelText('Position'), '29');
  await user.press(getButton('Set'));

  await user.press(await screen.findByRole('button', { name: 'Next page' }));

  expect(await findPreview()).toHaveAccessibleName('Page 2 of 2, 4 labels');
});

test('enlarges the page when it is pressed', async () => {
  const { user } = await renderLabels();

  await user.press(await findPreview());

  expect(
    screen.getByRole('heading', { name: 'Page 1 of 1' }),
  ).toBeOnTheScreen();
});

test('prints a roll as one landscape page per label', async () => {
  const { user, services } = await renderLabels();

  await user.press(getButton('Brother DK-11201'));
  await user.press(getButton('Print'));

  const { bytes, isLandscape } = await waitForOutput(services.printer.printPdf);
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(6);
  expect(isLandscape).toBe(true);
});

test('shares a PDF that is named after the organizer', async () => {
  const { user, services } = await renderLabels();

  await user.press(getButton('Share PDF'));

  expect(await waitForOutput(services.share.shareFile)).toMatchObject({
    fileName: 'Bench cabinet labels.pdf',
    mimeType: 'application/pdf',
  });
});

test('shows progress until the PDF is ready', async () => {
  const { services, resumeJob } = await startPausedJob();
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });

  await resumeJob();
  await waitForOutput(services.printer.printPdf);

  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});

test('reports a failed print', async () => {
  const { user, services } = await renderLabels();
  services.printer.printPdf.mockRejectedValue(new Error('No print service'));

  await user.press(getButton('Print'));

  expect(
    await screen.findByText(/^The labels couldn’t be printed/),
  ).toBeOnTheScreen();
});

test('remembers the format and its offset after a restart', async () => {
  const { user, services, unmount } = await renderLabels();
  await user.press(getButton('A4 sheet'));
  await user.press(getButton(/^Printer offset/));
  await user.press(getButton('Move right'));
  await user.press(getButton('Move up'));
  await user.press(getButton('Move up'));

  await unmount();
  await launchApp(services);
  await findPreview();

  expect(getButton('A4 sheet')).toBeSelected();
  expect(screen.getByText('0.5 mm right, 1 mm up')).toBeOnTheScreen();
});

test('loads the font again after a failure', async () => {
  const { user } = await renderApp({
    inventory: createInventory(),
    initialRoute: createLabelsRoute(),
    prepareSession: ({ services }) =>
      services.labelFont.loadBytes.mockRejectedValueOnce(new Error('EIO')),
  });

  await user.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await findPreview()).toBeOnTheScreen();
});

test('does not let a guest print', async () => {
  await renderGuestApp({
    inventory: createInventory(),
    initialRoute: createLabelsRoute(),
  });

  expect(
    await screen.findByText(/^Only the owner and their household can print/),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Print' })).not.toBeOnTheScreen();
});
