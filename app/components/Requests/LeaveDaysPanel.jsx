import { useTranslation } from 'react-i18next';
import { shortDayOf } from '../../utils/dates';
import { AppText, Button, Panel, Row } from '../common';

function stateOf({ charged, workingDay, clash }) {
  if (clash) return clash;
  if (charged) return 'charged';
  return workingDay ? 'givenBack' : 'refunded';
}

/** The days of approved leave. HR can give one back, or charge one. Others see it only when a day is unusual. */
export function LeaveDaysPanel({ request, onChange }) {
  const { t } = useTranslation();
  const { leaveDays, mayChangeDays } = request;
  if (!mayChangeDays && leaveDays.every((day) => stateOf(day) === 'charged')) return null;

  const renderDay = (day) => {
    const date = shortDayOf(day.date);
    const action = t(`requests.leaveDays.${day.charged ? 'giveBack' : 'charge'}.action`);
    const button = mayChangeDays && (day.charged || day.workingDay) && (
      <Button
        variant={day.clash ? 'outline' : 'plain'}
        title={action}
        label={`${action}, ${date}`}
        onPress={() => onChange(request, day)}
      />
    );
    return (
      <Row key={day.date} title={date} right={button}>
        <AppText variant="detail" color={day.clash ? 'warning' : 'muted'}>
          {t(`requests.leaveDays.state.${stateOf(day)}`)}
        </AppText>
      </Row>
    );
  };
  return (
    <Panel rows icon="calendar-outline" title={t('requests.leaveDays.title')}>
      {leaveDays.map(renderDay)}
    </Panel>
  );
}
