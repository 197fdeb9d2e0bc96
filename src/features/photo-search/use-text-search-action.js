import { useNavigation } from '@react-navigation/native';

export function useTextSearchAction() {
  const navigation = useNavigation();
  return {
    label: 'Search by text',
    icon: 'magnify',
    variant: 'secondary',
    onPress: () => navigation.popTo('Search'),
  };
}
