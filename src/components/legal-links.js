import { Button, ButtonRow } from '../common/button.js';
import { showNotice } from '../common/notices.js';
import { useServices } from '../common/services-context.js';

export const LEGAL_PAGES = [
  { title: 'Terms of use', path: '/terms' },
  { title: 'Privacy policy', path: '/privacy' },
];

export function showOpenFailure() {
  showNotice({ message: 'Couldn’t open that page.', tone: 'danger' });
}

/** Returns a function that opens `path` on the link host in the browser. */
export function useOpenWebPage() {
  const { config, links } = useServices();
  return path =>
    links.openUrl(`https://${config.linkHost}${path}`).catch(showOpenFailure);
}

export function LegalLinks() {
  const openWebPage = useOpenWebPage();
  return (
    <ButtonRow>
      {LEGAL_PAGES.map(({ title, path }) => (
        <Button
          key={path}
          label={title}
          variant="text"
          role="link"
          onPress={() => openWebPage(path)}
        />
      ))}
    </ButtonRow>
  );
}
