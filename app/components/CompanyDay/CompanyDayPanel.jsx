import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../constants/theme';
import { useIsHr } from '../../hooks/common/useEmployee';
import { useCompanyCounts } from '../../queries/companyDay';
import { Bone, IconButton, Panel, Row, Stack } from '../common';
import { StateCounts } from './StateCounts';

/** Home's card of today's counts: the company's for HR, and a supervisor's reports'. */
export function CompanyDayPanel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, isError, refetch } = useCompanyCounts();
  const open = (state) => navigation.navigate('CompanyDay', { state });

  return (
    <Panel
      rows
      icon="people-outline"
      title={t(useIsHr() ? 'desk.day.company' : 'desk.day.team')}
      subtitle={data ? t('desk.day.people', { count: data.counts.total }) : ' '}
      right={<IconButton icon="chevron-forward" label={t('desk.day.seeAll')} onPress={() => open(null)} />}
    >
      {data && <StateCounts overview={data} onChoose={open} />}
      {isError && (
        <Row
          icon="cloud-offline-outline"
          title={t(data ? 'desk.day.stale' : 'common.loadFailed')}
          value={t('common.retry')}
          chevron={false}
          onPress={() => refetch()}
        />
      )}
      {!data && !isError && (
        // As tall as the counts, so that the button beneath stays where it is.
        <Stack style={{ padding: SPACE.lg }}>
          <Bone height={68} />
        </Stack>
      )}
    </Panel>
  );
}
