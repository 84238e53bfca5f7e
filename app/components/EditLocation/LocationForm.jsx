import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useLocationForm } from '../../hooks/places/useLocationForm';
import { useCompany } from '../../queries/calendar';
import { platformMap } from '../../services/device/map';
import { formatAccuracy } from '../../utils/measures';
import {
  Button,
  ClearFieldButton,
  FormPage,
  Notice,
  Panel,
  Stack,
  SwitchField,
  TextField,
  TimeField,
} from '../common';
import { GeofenceMap } from '../Geofence/GeofenceMap';
import { PositionObstacle } from '../Geofence/PositionObstacle';

const TRUSTED_TO_M = 50;
// Coordinates need a minus sign, which the iOS number pad lacks.
const SIGNED_NUMBER = Platform.select({ ios: 'numbers-and-punctuation', android: 'numeric' });

function FoundNotice({ accuracyM }) {
  const { t } = useTranslation();
  const trusted = accuracyM != null && accuracyM <= TRUSTED_TO_M;
  return (
    <Notice
      tone={trusted ? 'success' : 'warning'}
      message={t(trusted ? 'locations.located' : 'locations.locatedRoughly', {
        accuracy: formatAccuracy(accuracyM),
      })}
    />
  );
}

export function LocationForm({ location }) {
  const { t } = useTranslation();
  const { form, here, preview } = useLocationForm(location);
  const company = useCompany().data;
  const emptyZone =
    company &&
    t(`locations.emptyZone.${company.needsTimeZone ? 'byPosition' : 'company'}`, { zone: company.timeZone });

  return (
    <FormPage summary form={form}>
      <Panel>
        <TextField
          name="name"
          label={t('locations.name')}
          placeholder={t('locations.nameExample')}
          icon="business-outline"
        />
        <TextField
          name="timeZone"
          label={t('locations.timeZone')}
          placeholder={t('locations.timeZoneExample')}
          hint={[t('locations.timeZoneHint'), emptyZone].filter(Boolean).join(' ')}
          icon="globe-outline"
          autoCapitalize="none"
          autoCorrect={false}
        />
        {location && (
          <SwitchField name="active" label={t('locations.active')} hint={t('locations.activeHint')} />
        )}
      </Panel>
      <Panel icon="location-outline" title={t('locations.centre')}>
        <Button
          variant="tinted"
          icon="locate"
          title={t('locations.useMyPosition')}
          busy={here.busy}
          onPress={here.locate}
        />
        <PositionObstacle {...here.tracking} />
        {here.found && <FoundNotice {...here.found} />}
        <Stack row style={{ alignItems: 'flex-start' }}>
          {['latitude', 'longitude'].map((name) => (
            <TextField
              key={name}
              name={name}
              label={t(`locations.${name}`)}
              keyboardType={SIGNED_NUMBER}
              style={{ flex: 1 }}
            />
          ))}
        </Stack>
        <TextField
          name="radiusM"
          label={t('locations.radius')}
          hint={t('locations.radiusHint')}
          icon="radio-button-on-outline"
          inputMode="numeric"
        />
        {preview && platformMap && <GeofenceMap location={preview} />}
      </Panel>
      <Panel icon="time-outline" title={t('locations.hours')}>
        <TimeField name="startsAt" label={t('locations.startsAt')} hint={t('locations.startsAtHint')} />
        <ClearFieldButton name="startsAt" title={t('locations.clearStartsAt')} />
        <TextField
          name="graceMinutes"
          label={t('locations.grace')}
          hint={t('locations.graceHint')}
          icon="hourglass-outline"
          inputMode="numeric"
        />
        <SwitchField name="overnight" label={t('locations.overnight')} hint={t('locations.overnightHint')} />
      </Panel>
    </FormPage>
  );
}
