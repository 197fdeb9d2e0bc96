import { renderMail } from '../../../../functions/src/mail/mail-template.js';

const CONTENT = {
  heading: '<b>Robin</b> invited you',
  paragraphs: ['R&D <img src="x">'],
};

test('escapes the heading and paragraphs in the HTML part', () => {
  const { html } = renderMail(CONTENT);

  expect(html).toContain('&lt;b&gt;Robin&lt;/b&gt; invited you');
  expect(html).toContain('R&amp;D &lt;img src=&quot;x&quot;&gt;');
});

test('leaves the text part unescaped', () => {
  expect(renderMail(CONTENT).text).toBe(
    '<b>Robin</b> invited you\n\nR&D <img src="x">',
  );
});

test('includes a code in both parts', () => {
  const { text, html } = renderMail({ ...CONTENT, code: '012345' });

  expect(text).toContain('\n012345\n');
  expect(html).toContain('>012345<');
});
