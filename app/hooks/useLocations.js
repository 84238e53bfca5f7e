import { useNavigation } from '@react-navigation/native';
import { fetchLocations } from '../services/api/locations';
import { usePagedQuery } from './usePagedQuery';

export function useLocations() {
  const navigation = useNavigation();
  return {
    query: usePagedQuery(['locations', 'list'], fetchLocations),
    edit: (id) => navigation.navigate('EditLocation', { id }),
  };
}
