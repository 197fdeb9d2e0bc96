import escapeHtml from 'escape-html';

// Mail clients drop style sheets, so every style is inline.
const STYLES = {
  body: 'margin:0;padding:24px 12px;background:#F1EFEA;color:#17212B;font:16px/1.5 Helvetica,Arial,sans-serif',
  card: 'max-width:480px;margin:0 auto;background:#FFFFFF;border-radius:14px;overflow:hidden',
  brand:
    'padding:16px 24px;background:#16324F;color:#FFFFFF;font-size:20px;font-weight:bold',
  content: 'padding:8px 24px',
  heading: 'font-size:22px;line-height:1.3',
  code: 'padding:16px;background:#F1EFEA;border-radius:12px;font-size:32px;font-weight:bold;letter-spacing:8px;text-align:center',
};

/** Renders plain-text content as the text and HTML parts of a message. */
export function renderMail({ heading, code, paragraphs }) {
  const contentHtml = [
    `<h1 style="${STYLES.heading}">${escapeHtml(heading)}</h1>`,
    code ? `<p style="${STYLES.code}">${escapeHtml(code)}</p>` : '',
    ...paragraphs.map(paragraph => `<p>${escapeHtml(paragraph)}</p>`),
  ].join('\n');

  return {
    text: [heading, code, ...paragraphs].filter(Boolean).join('\n\n'),
    html: `<!doctype html>
<html lang="en">
<body style="${STYLES.body}">
<div style="${STYLES.card}">
<div style="${STYLES.brand}">Drawerdex</div>
<div style="${STYLES.content}">
${contentHtml}
</div>
</div>
</body>
</html>`,
  };
}
