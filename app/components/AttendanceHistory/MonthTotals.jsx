import { useTranslation } from 'react-i18next';
import { formatHours } from '../../utils/measures';
import { AppText, Panel, Stack } from '../common';

export function MonthTotals({ totals: { days, absent, minutes, minutesAwaitingReview, lateMinutes } }) {
  const { t } = useTranslation();
  const figures = [
    { name: 'days', value: days },
    { name: 'hours', value: formatHours(minutes / 60) },
    minutesAwaitingReview > 0 && {
      name: 'review',
      value: formatHours(minutesAwaitingReview / 60),
      color: 'warning',
    },
    lateMinutes > 0 && { name: 'late', value: lateMinutes, color: 'warning' },
    absent > 0 && { name: 'absent', value: absent, color: 'error' },
  ].filter(Boolean);

  return (
    <Panel>
      <Stack row wrap style={{ justifyContent: 'space-around' }}>
        {figures.map(({ name, value, color }) => (
          <Stack key={name} center gap="none" accessible>
            <AppText variant="title" tabular color={color}>
              {value}
            </AppText>
            <AppText variant="caption" color="muted">
              {t(`attendance.summary.${name}`, { count: days })}
            </AppText>
          </Stack>
        ))}
      </Stack>
    </Panel>
  );
}
