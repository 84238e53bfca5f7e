import { useTranslation } from 'react-i18next';
import { formatFullDay } from '../../../rules/writtenDate.js';
import { KIND_LOOKS } from '../../constants/attendance';
import { useEmployee } from '../../hooks/common/useEmployee';
import { AppText, IconTile, Panel, Stack } from '../common';
import { StatusChip } from './StatusChip';

/** Which punch this is: kind, time, day and status, and whose when it is someone else's. */
export function PunchHeading({ record }) {
  const { t } = useTranslation();
  const isOwn = useEmployee().id === record.employeeId;
  return (
    <Panel>
      <Stack row accessible>
        <IconTile size={52} {...KIND_LOOKS[record.kind]} />
        <Stack grow gap="none">
          <Stack row wrap gap="xs" style={{ justifyContent: 'space-between' }}>
            <AppText variant="display" tabular>
              {record.localTime}
            </AppText>
            <StatusChip status={record.status} />
          </Stack>
          <AppText variant="detail" color="muted">
            {`${t(`attendance.kind.${record.kind}`)} · ${formatFullDay(record.date)}`}
          </AppText>
          {!isOwn && <AppText variant="label">{record.employeeName}</AppText>}
        </Stack>
      </Stack>
    </Panel>
  );
}
