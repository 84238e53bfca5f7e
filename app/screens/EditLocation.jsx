import { LoadedScreen } from '../components/common';
import { LocationForm } from '../components/EditLocation/LocationForm';
import { useLocationToEdit } from '../queries/places';

export function EditLocation({ route }) {
  const query = useLocationToEdit(route.params?.id);
  return <LoadedScreen query={query}>{(location) => <LocationForm location={location} />}</LoadedScreen>;
}
