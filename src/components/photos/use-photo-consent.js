import { useOverlays } from '../../common/use-overlays.js';
import { updatePreferences } from '../../store/actions/preferences.js';
import { useSession, useSessionState } from '../../store/hooks.js';
import { PhotoConsentSheet } from './photo-consent-sheet.js';

export function usePhotoConsent() {
  const session = useSession();
  const { showOverlay } = useOverlays();
  const consent = useSessionState(state => state.profile.photoConsent);

  /** Resolves to true on a grant. Dismissing the sheet stores no answer. */
  async function requestConsent() {
    const photoConsent = await showOverlay(PhotoConsentSheet);
    if (photoConsent) {
      updatePreferences(session, { photoConsent });
    }
    return photoConsent === 'granted';
  }

  function withdrawConsent() {
    updatePreferences(session, { photoConsent: 'denied' });
  }

  return { consent, requestConsent, withdrawConsent };
}
