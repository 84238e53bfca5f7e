import { useTranslation } from 'react-i18next';
import { formatHours } from '../../utils/measures';
import { AppText, Panel, Stack } from '../common';

export function MonthTotals({ totals: { days, hours, hoursAwaitingReview } }) {
  const { t } = useTranslation();
  const figures = [
    { name: 'days', value: days },
    { name: 'hours', value: formatHours(hours) },
    hoursAwaitingReview > 0 && { name: 'review', value: formatHours(hoursAwaitingReview), color: 'warning' },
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
