import { useTranslation } from 'react-i18next';
import { Button, Chip, PagedList, Panel, Row, Screen } from '../components/common';
import { useLocationPages } from '../queries/places';
import { formatMetres } from '../utils/measures';

export function Locations({ navigation }) {
  const { t } = useTranslation();
  const query = useLocationPages();
  const edit = (id) => navigation.navigate('EditLocation', { id });

  return (
    <Screen
      scroll={false}
      footer={<Button large icon="add" title={t('locations.add')} onPress={() => edit()} />}
    >
      <PagedList
        query={query}
        renderItem={({ id, name, radiusM, timeZone, active }) => (
          <Panel rows>
            <Row
              icon="location-outline"
              tone={active ? 'accent' : 'neutral'}
              title={name}
              subtitle={t('locations.summary', { radius: formatMetres(radiusM), zone: timeZone })}
              right={!active && <Chip label={t('locations.inactive')} />}
              onPress={() => edit(id)}
            />
          </Panel>
        )}
        empty={{ icon: 'location-outline', title: t('locations.empty'), message: t('locations.emptyAdvice') }}
      />
    </Screen>
  );
}
