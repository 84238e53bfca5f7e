import { LoadedScreen } from '../components/common';
import { LocationForm } from '../components/EditLocation/LocationForm';
import { useRecordToEdit } from '../hooks/useRecordToEdit';
import { fetchLocation } from '../services/api/locations';

export function EditLocation({ route }) {
  const query = useRecordToEdit('location', route.params?.id, fetchLocation);
  return <LoadedScreen query={query}>{(location) => <LocationForm location={location} />}</LoadedScreen>;
}
