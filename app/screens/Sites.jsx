import { useTranslation } from 'react-i18next';
import { Button, Chip, PagedList, Panel, Row, Screen } from '../components/common';
import { useSitePages } from '../queries/places';

export function Sites({ navigation }) {
  const { t } = useTranslation();
  const query = useSitePages();

  const renderSite = ({ id, name, locationName, qrVersion, active, locationActive }) => {
    const trouble =
      (!active && t('sites.inactive')) || (locationActive === false && t('sites.locationInactive'));
    const subtitle = `${locationName} · ${t('sites.version', { qrVersion })}`;
    return (
      <Panel rows>
        <Row
          icon="qr-code-outline"
          tone={active ? 'accent' : 'neutral'}
          title={name}
          subtitle={subtitle}
          label={[name, subtitle, trouble].filter(Boolean).join(', ')}
          onPress={() => navigation.navigate('SiteDetail', { id })}
        >
          {trouble && <Chip tone={active ? 'warning' : 'neutral'} label={trouble} />}
        </Row>
      </Panel>
    );
  };

  return (
    <Screen
      scroll={false}
      footer={
        <Button large icon="add" title={t('sites.add')} onPress={() => navigation.navigate('EditSite')} />
      }
    >
      <PagedList
        query={query}
        renderItem={renderSite}
        empty={{ icon: 'qr-code-outline', title: t('sites.empty'), message: t('sites.emptyWhy') }}
      />
    </Screen>
  );
}
