import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatFullDay, formatPeriod } from '../../../rules/writtenDate.js';
import { Chip, PagedList, Panel, Row } from '../common';
import { SlipTypeSegments } from './SlipPeriodFields';

const ICONS = { pay: 'wallet-outline', holiday_bonus: 'gift-outline' };

function SlipCard({ slip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = formatPeriod(slip.period);
  const subtitle = t('slips.published', { date: formatFullDay(slip.publishedAt) });

  return (
    <Panel rows>
      <Row
        icon={ICONS[slip.type]}
        tone={slip.withdrawn ? 'neutral' : 'accent'}
        title={title}
        subtitle={subtitle}
        label={slip.withdrawn ? [title, subtitle, t('slips.withdrawn')].join(', ') : undefined}
        right={slip.withdrawn && <Chip tone="error" label={t('slips.withdrawn')} />}
        onPress={() => navigation.navigate('SlipDetail', { id: slip.id })}
      />
    </Panel>
  );
}

/** The Pay and Holiday bonus tabs of a `useSlipList()`. `emptyMessage` says what to do when there are none. */
export function SlipList({ list, emptyMessage }) {
  const { t } = useTranslation();
  return (
    <PagedList
      query={list.query}
      header={<SlipTypeSegments value={list.type} onChange={list.setType} />}
      renderItem={(slip) => <SlipCard slip={slip} />}
      empty={{ icon: ICONS[list.type], title: t('slips.empty'), message: emptyMessage }}
    />
  );
}
