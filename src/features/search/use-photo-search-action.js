import { useEffect, useEffectEvent } from 'react';
import { useNavigation } from '@react-navigation/native';
import { usePhotoSearchEntry } from '../../components/photos/use-photo-search-entry.js';

/** Returns the Button props of "Search by photo", or null when the user has declined it. */
export function usePhotoSearchAction(shouldStartPhotoSearch) {
  const navigation = useNavigation();
  const { isPhotoSearchVisible, startPhotoSearch } = usePhotoSearchEntry();

  const startRequestedSearch = useEffectEvent(() => {
    // Route params are restored at launch, and this one must act only once.
    navigation.setParams({ shouldStartPhotoSearch: undefined });
    startPhotoSearch();
  });
  useEffect(() => {
    if (shouldStartPhotoSearch) {
      startRequestedSearch();
    }
  }, [shouldStartPhotoSearch]);

  if (!isPhotoSearchVisible) {
    return null;
  }
  return {
    label: 'Search by photo',
    icon: 'camera-outline',
    variant: 'secondary',
    onPress: startPhotoSearch,
  };
}
