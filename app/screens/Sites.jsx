import { useTranslation } from 'react-i18next';
import { Button, Chip, PagedList, Panel, Row, Screen } from '../components/common';
import { useSites } from '../hooks/useSites';

export function Sites({ navigation }) {
  const { t } = useTranslation();
  const query = useSites();

  const renderSite = ({ id, name, locationName, qrVersion, active }) => {
    const subtitle = `${locationName} · ${t('sites.version', { qrVersion })}`;
    return (
      <Panel rows>
        <Row
          icon="qr-code-outline"
          tone={active ? 'accent' : 'neutral'}
          title={name}
          subtitle={subtitle}
          label={active ? undefined : [name, subtitle, t('sites.inactive')].join(', ')}
          right={!active && <Chip label={t('sites.inactive')} />}
          onPress={() => navigation.navigate('SiteDetail', { id })}
        />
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
