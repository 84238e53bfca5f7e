import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { locationForm } from '../../rules/locationForm.js';
import { changeLocation, createLocation } from '../services/api/locations';
import { changesBetween, valuesFrom } from '../utils/changes';
import { showToast } from '../utils/toast';
import { useScreenForm } from './useForm';
import { usePosition } from './usePosition';

const BLANK = { name: '', latitude: '', longitude: '', radiusM: 100, timeZone: '', active: true };
/** A phone's first fix is often its roughest, so better ones are taken for this long after it. */
const SETTLE_MS = 4000;
const GOOD_ENOUGH_M = 25;

/** "Use my position": `locate()` calls `onFound` with one fix, and `found` is that fix. */
function useOneFix(onFound) {
  const [locating, setLocating] = useState(false);
  const [found, setFound] = useState(null);
  const tracking = usePosition({ enabled: locating });
  const hasFix = Boolean(tracking.position);
  const isGood = (tracking.position?.accuracyM ?? Infinity) <= GOOD_ENOUGH_M;

  const take = useEffectEvent(() => {
    onFound(tracking.position);
    setFound(tracking.position);
    setLocating(false);
  });
  useEffect(() => {
    if (!hasFix) return undefined;
    const timer = setTimeout(() => take(), isGood ? 0 : SETTLE_MS);
    return () => clearTimeout(timer);
  }, [hasFix, isGood]);

  return {
    tracking,
    found: locating ? null : found,
    busy: locating && (hasFix || tracking.status === 'waiting'),
    locate() {
      setLocating(true);
      tracking.retry();
    },
  };
}

/** The form for `location`, or for a new one when that is null. */
export function useLocationForm(location) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const form = useScreenForm({
    initialValues: valuesFrom(location, BLANK),
    schema: locationForm,
    async onSubmit(values) {
      const saved = await (location
        ? changeLocation(location.id, changesBetween(location, values))
        : createLocation(values));
      queryClient.invalidateQueries({ queryKey: ['locations'] });
      showToast({ title: t('locations.saved', { name: saved.name }) });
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
