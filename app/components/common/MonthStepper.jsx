import { useTranslation } from 'react-i18next';
import { formatPeriod } from '../../../rules/writtenDate.js';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { plusMonths } from '../../utils/dates';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Stack } from './Stack';

/** Steps through months (`YYYY-MM`), no further than `max`. */
export function MonthStepper({ month, max, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const box = { padding: SPACE.xs, borderRadius: CORNER.field, borderWidth: 1 };
  return (
    <Stack row style={[box, { backgroundColor: colors.card, borderColor: colors.border }]}>
      <IconButton
        repeats
        icon="chevron-back"
        label={t('common.previousMonth')}
        onPress={() => onChange(plusMonths(month, -1))}
      />
      <AppText variant="heading" center aria-live="polite" style={{ flex: 1 }}>
        {formatPeriod(month)}
      </AppText>
      <IconButton
        repeats
        icon="chevron-forward"
        label={t('common.nextMonth')}
        disabled={max != null && month >= max}
        onPress={() => onChange(plusMonths(month, 1))}
      />
    </Stack>
  );
}
