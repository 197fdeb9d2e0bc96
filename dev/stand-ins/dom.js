import { trackSystemSheet } from '../../src/services/system-sheets.js';

export function createDomElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Resolves with the label of the pressed button, or '' after Escape. */
export function showSystemDialog({ title, content, buttonLabels = ['Close'] }) {
  const buttons = buttonLabels.map(label =>
    createDomElement(
      'button',
      { value: label, style: 'min-height: 44px; font: inherit' },
      [label],
    ),
  );
  const dialog = createDomElement(
    'dialog',
    {
      ariaLabel: title,
      style: `width: 250px; padding: 20px; border: 0; border-radius: 14px;
        font: 15px system-ui; white-space: pre-wrap; overflow-wrap: anywhere`,
    },
    [
      createDomElement('strong', {}, [title]),
      createDomElement('p', {}, [content]),
      createDomElement(
        'form',
        { method: 'dialog', style: 'display: grid; gap: 8px' },
        buttons,
      ),
    ],
  );
  document.body.append(dialog);
  dialog.showModal();
  return trackSystemSheet(async () => {
    await waitForEvent(dialog, ['close']);
    dialog.remove();
    return dialog.returnValue;
  });
}

function waitForEvent(element, eventNames) {
  return new Promise(resolve => {
    eventNames.forEach(name => element.addEventListener(name, resolve));
  });
}

/** Resolves with `{ name, size, uri }` for each chosen file; empty when cancelled. */
export function chooseFiles({ accept, limit = 1 }) {
  const input = createDomElement('input', {
    type: 'file',
    accept,
    multiple: limit > 1,
    hidden: true,
  });
  document.body.append(input);
  input.click();
  return trackSystemSheet(async () => {
    await waitForEvent(input, ['change', 'cancel']);
    input.remove();
    return [...input.files].slice(0, limit).map(file => ({
      name: file.name,
      size: file.size,
      uri: URL.createObjectURL(file),
    }));
  });
}

export async function downloadFile({ fileName, mimeType, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  createDomElement('a', { href, download: fileName }).click();
}

export async function readBlob(uri) {
  const response = await fetch(uri);
  return response.blob();
}

export async function readBytes(uri) {
  const blob = await readBlob(uri);
  return new Uint8Array(await blob.arrayBuffer());
}
