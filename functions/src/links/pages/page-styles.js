// Hosting serves the repository's fonts directory at the site root.
export const PAGE_STYLES = `
@font-face { font-family: Barlow; font-display: swap; src: url(/Barlow-Regular.ttf); }
@font-face { font-family: Barlow; font-weight: 600; font-display: swap; src: url(/Barlow-SemiBold.ttf); }
@font-face { font-family: BarlowCondensed; font-weight: 600; font-display: swap; src: url(/BarlowSemiCondensed-SemiBold.ttf); }

:root {
  color-scheme: light dark;
  --header: #16324f; --background: #f1efea; --surface: #fff; --border: #d9d5cc; --hole: #dad6cc;
  --text: #17212b; --muted: #56616d; --primary: #1b4f82; --accent: #f7941e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --header: #0d1722; --background: #121920; --surface: #1c2631; --border: #303d4b; --hole: #080c11;
    --text: #eceff2; --muted: #a3afbb; --primary: #8cc2f5; --accent: #ffa23a;
  }
}

* { box-sizing: border-box; }
body {
  display: flex; flex-direction: column; min-height: 100dvh; margin: 0;
  background: radial-gradient(var(--hole) 2px, transparent 2.5px) 0 0 / 22px 22px var(--background);
  color: var(--text); font: 1.0625rem/1.5 Barlow, system-ui, sans-serif; overflow-wrap: anywhere;
}
h1, h2, header a { font-family: BarlowCondensed, system-ui, sans-serif; font-weight: 600; line-height: 1.2; }
h1 { margin: 0 0 12px; font-size: 2rem; }
h2 { margin: 28px 0 8px; font-size: 1.375rem; }
p, ul, ol { margin: 0 0 12px; }
ul, ol { padding-left: 22px; }
li { margin-bottom: 6px; }
a { color: var(--primary); }
strong { font-weight: 600; }

header { display: flex; justify-content: center; padding: 8px 16px; background: var(--header); }
header a { display: flex; align-items: center; gap: 10px; min-height: 44px; color: #fff; font-size: 1.5rem; text-decoration: none; }
main {
  width: min(100% - 32px, 680px); margin: 24px auto auto; padding: clamp(20px, 5vw, 40px);
  border: 1px solid var(--border); border-radius: 14px; background: var(--surface);
}
main.message { max-width: 420px; margin: auto; text-align: center; }
main.message img { margin: 8px 0 16px; }
footer { display: flex; flex-wrap: wrap; justify-content: center; padding: 12px 4px; }
footer a { padding: 10px 12px; color: var(--muted); }

.muted { color: var(--muted); }
.note { padding: 12px 16px; border-radius: 12px; background: var(--background); }
.button {
  display: block; margin: 12px 0; padding: 12px; border-radius: 12px;
  background: var(--accent); color: #17212b; font-weight: 600; text-align: center; text-decoration: none;
}
`;
