import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  FormPage,
  LoadFailure,
  Notice,
  Panel,
  SwitchField,
  TextField,
} from '../components/common';
import { useEditSite } from '../hooks/places/useEditSite';

export function EditSite({ route }) {
  const { t } = useTranslation();
  const site = route.params?.site;
  const { form, locations, addLocation } = useEditSite(site);

  return (
    <FormPage form={form}>
      {locations.isLoadingError && (
        <LoadFailure error={locations.error} onRetry={locations.refetch} busy={locations.isFetching} />
      )}
      {locations.isSuccess && locations.options.length === 0 && (
        <Notice
          message={t('sites.form.noLocations')}
          action={t('sites.form.addLocation')}
          onPress={addLocation}
        />
      )}
      <Panel>
        <TextField
          name="name"
          label={t('sites.form.name')}
          icon="business-outline"
          placeholder={t('sites.form.nameExample')}
        />
        <ChoiceField
          name="locationId"
          label={t('sites.form.location')}
          icon="location-outline"
          hint={t('sites.form.locationHint')}
          options={locations.options}
        />
        {site && (
          <SwitchField name="active" label={t('sites.form.active')} hint={t('sites.form.activeHint')} />
        )}
      </Panel>
    </FormPage>
  );
}
