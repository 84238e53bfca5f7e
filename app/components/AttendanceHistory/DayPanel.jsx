import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isRunning } from '../../../rules/shift.js';
import { KIND_LOOKS } from '../../constants/attendance';
import { SPACE } from '../../constants/theme';
import { timekeeper } from '../../services/offline/timekeeper';
import { shortDayOf } from '../../utils/dates';
import { formatHours } from '../../utils/measures';
import { AppText, Button, IconButton, Panel, Row, useRowState } from '../common';
import { StatusChip } from '../Punch/StatusChip';
import { MissingEndNotice } from './MissingEndNotice';

function PunchRow({ record, shiftDate, onOpen }) {
  const { t } = useTranslation();
  const { id, kind, status, date, localTime, unsent, message } = record;
  const title = t(`attendance.kind.${kind}`);
  const dismissed = status === 'rejected' || status === 'refused';
  const otherDay = date !== shiftDate && shortDayOf(date);

  return (
    <Row
      icon={KIND_LOOKS[kind].icon}
      tone={dismissed ? 'neutral' : KIND_LOOKS[kind].tone}
      title={title}
      subtitle={[otherDay, dismissed && message].filter(Boolean).join(' · ')}
      label={[title, otherDay, localTime, t(`attendance.status.${status}`)].filter(Boolean).join(', ')}
      right={
        <AppText
          variant="heading"
          tabular
          color={dismissed ? 'muted' : 'text'}
          style={unsent && { marginEnd: 28 }}
        >
          {localTime}
        </AppText>
      }
      onPress={unsent ? undefined : () => onOpen(id)}
    >
      {status !== 'accepted' && <StatusChip status={status} />}
    </Row>
  );
}

function ProposalRow({ correction: { kind, time, status, reason, decisionReason } }) {
  const { t } = useTranslation();
  return (
    <Row
      icon="create-outline"
      title={t(`attendance.propose.row.${kind}`, { time })}
      subtitle={status === 'rejected' ? decisionReason : reason}
    >
      <StatusChip status={status} />
    </Row>
  );
}

function summaryOf({ hours, hoursAwaitingReview, missingClockOut, lateMinutes }, t) {
  return [
    hours != null && t('attendance.worked', { hours: formatHours(hours) }),
    hoursAwaitingReview > 0 && t('attendance.awaitingReview', { hours: formatHours(hoursAwaitingReview) }),
    missingClockOut && t('attendance.missingClockOut'),
    lateMinutes > 0 && t('attendance.late', { count: lateMinutes }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** One day. Rejected attempts that a later punch made good are folded away. `onPropose` is given for one's own. */
export function DayPanel({ day, corrections, onOpen, onPropose }) {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useRowState(false, [day.date]);
  const shown = day.records.filter(({ kind, status }) => unfolded || status !== 'rejected' || !day[kind]);
  const folded = day.records.length - shown.length;
  const title = shortDayOf(day.date);
  const lacksEnd = (shift) =>
    !shift.clockIn || (!shift.clockOut && day.missingClockOut && !isRunning(shift, timekeeper.now()));
  const unfinished = onPropose ? day.shifts.filter(lacksEnd) : [];
  const proposals = corrections.filter(({ date, status }) => date === day.date && status !== 'approved');

  return (
    <Panel
      rows
      title={title}
      subtitle={summaryOf(day, t)}
      right={
        <>
          {day.status && <StatusChip status={day.status} />}
          {onPropose && (
            <IconButton
              icon="create-outline"
              label={t('attendance.propose.forDay', { date: title })}
              onPress={() => onPropose(day.date)}
            />
          )}
        </>
      }
    >
      {shown.map((record) => (
        <PunchRow key={record.id} record={record} shiftDate={day.date} onOpen={onOpen} />
      ))}
      {unfinished.map((shift) => (
        <View key={`missing ${shift.id}`} style={{ padding: SPACE.md }}>
          <MissingEndNotice shift={shift} corrections={corrections} />
        </View>
      ))}
      {!unfinished.length &&
        proposals.map((correction) => <ProposalRow key={correction.id} correction={correction} />)}
      {folded > 0 && (
        <Button
          variant="plain"
          title={t('attendance.showAttempts', { count: folded })}
          onPress={() => setUnfolded(true)}
        />
      )}
    </Panel>
  );
}
