import { SwitchRow } from '../../common/row.js';
import { usePhotoConsent } from '../../components/photos/use-photo-consent.js';

export function PhotoConsentRow() {
  const { consent, requestConsent, withdrawConsent } = usePhotoConsent();

  function handleValueChange(isOn) {
    if (isOn) {
      requestConsent();
    } else {
      withdrawConsent();
    }
  }

  return (
    <SwitchRow
      icon="image-search-outline"
      title="Photo search"
      subtitle="Sends your photos to an outside AI service"
      value={consent === 'granted'}
      onValueChange={handleValueChange}
    />
  );
}
