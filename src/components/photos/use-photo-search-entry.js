import { useNavigation } from '@react-navigation/native';

import { usePhotoConsent } from './use-photo-consent.js';

export function usePhotoSearchEntry() {
  const navigation = useNavigation();
  const { consent, requestConsent } = usePhotoConsent();

  async function startPhotoSearch() {
    if (consent === 'granted' || (await requestConsent())) {
      navigation.navigate('PhotoSearch');
    }
  }

  return { isPhotoSearchVisible: consent !== 'denied', startPhotoSearch };
}
