import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { siteForm } from '../../../rules/locationForm.js';
import { refreshPlaces, useLocationOptions } from '../../queries/places';
import { changeSite, createSite } from '../../services/api/sites';
import { changesBetween } from '../../utils/changes';
import { flashNotice } from '../../utils/toast';
import { useScreenForm } from '../common/useScreenForm';

/** Changes `site`, or adds one and then shows its code. */
export function useEditSite(site) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name = '', locationId = '', active = true } = site ?? {};

  const form = useScreenForm({
    initialValues: { name, locationId, active },
    schema: siteForm,
    async onSubmit(fields) {
      const { id } = await (site ? changeSite(site.id, changesBetween(site, fields)) : createSite(fields));
      refreshPlaces();
      flashNotice({ title: t('sites.form.saved') });
      if (site) navigation.goBack();
      else navigation.replace('SiteDetail', { id });
    },
  });

  return {
    form,
    locations: useLocationOptions(locationId),
    addLocation: () => navigation.navigate('EditLocation'),
  };
}
