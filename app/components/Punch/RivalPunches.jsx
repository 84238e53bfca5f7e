import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { KIND_LOOKS } from '../../constants/attendance';
import { shortDayOf } from '../../utils/dates';
import { MediaPhoto, Panel, Row } from '../common';
import { StatusChip } from './StatusChip';

/** A punch beside the standing one that accepting it would reject. */
export function RivalPunches({ record }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!record.replaces) return null;

  const rowOf = ({ photoKey, kind, localTime, date, status }, part, onPress) => (
    <Row
      {...KIND_LOOKS[kind]}
      left={photoKey ? <MediaPhoto mediaKey={photoKey} label={localTime} style={{ width: 40 }} /> : undefined}
      title={t(`review.replaces.${part}`, { time: localTime })}
      subtitle={shortDayOf(date)}
      right={<StatusChip status={status} />}
      onPress={onPress}
    />
  );
  return (
    <Panel
      rows
      icon="swap-vertical-outline"
      title={t(`review.replaces.title.${record.kind}`)}
      subtitle={t('review.replaces.about')}
    >
      {rowOf(record, 'this')}
      {rowOf(record.replaces, 'standing', () => navigation.push('PunchDetail', { id: record.replaces.id }))}
    </Panel>
  );
}
