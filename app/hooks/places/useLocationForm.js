import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { locationForm } from '../../../rules/locationForm.js';
import { refreshPlaces } from '../../queries/places';
import { changeLocation, createLocation } from '../../services/api/locations';
import { changesBetween, valuesFrom } from '../../utils/changes';
import { flashNotice } from '../../utils/toast';
import { useOneFix } from '../clock/useOneFix';
import { useScreenForm } from '../common/useScreenForm';

const BLANK = {
  name: '',
  latitude: '',
  longitude: '',
  radiusM: 100,
  timeZone: '',
  overnight: false,
  startsAt: '',
  graceMinutes: 0,
  active: true,
};

/** The form for `location`, or for a new one when that is null. */
export function useLocationForm(location) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const form = useScreenForm({
    initialValues: valuesFrom(location, BLANK),
    schema: locationForm,
    async onSubmit(values) {
      const saved = await (location
        ? changeLocation(location.id, changesBetween(location, values))
        : createLocation(values));
      refreshPlaces();
      flashNotice({
        title: t('locations.saved', { name: saved.name }),
        message: t('requests.company.zone', { zone: saved.timeZone }),
      });
      navigation.goBack();
    },
  });

  const here = useOneFix(({ lat, lng }) =>
    form.setValues((values) => ({ ...values, latitude: lat.toFixed(6), longitude: lng.toFixed(6) })),
  );

  const circle = locationForm.pick(['latitude', 'longitude', 'radiusM']);
  const preview = circle.isValidSync(form.values) ? circle.cast(form.values) : null;
  return { form, here, preview };
}
