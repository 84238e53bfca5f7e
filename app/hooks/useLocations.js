import { useNavigation } from '@react-navigation/native';
import { useLocationPages } from '../queries/places';

export function useLocations() {
  const navigation = useNavigation();
  return {
    query: useLocationPages(),
    edit: (id) => navigation.navigate('EditLocation', { id }),
  };
}
