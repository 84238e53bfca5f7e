import { useTranslation } from 'react-i18next';
import { adjustBalance } from '../../../rules/workingDays.js';
import { CORNER, SPACE } from '../../constants/theme';
import { useTheme } from '../../hooks/common/useTheme';
import { formatDays, requestAmount } from '../../utils/requestText';
import { AppText, Stack } from '../common';

function Figure({ label, color, children }) {
  return (
    <Stack accessible grow center gap="none">
      <AppText variant="caption" color="secondary" center>
        {label}
      </AppText>
      <AppText variant="heading" color={color} center tabular>
        {children}
      </AppText>
    </Stack>
  );
}

/** What the request amounts to, once that is known, and what leave would remain. */
export function Summary({ type, measures, balance }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const amount = requestAmount({ type, ...measures });
  if (!amount) return null;
  const left = balance ? adjustBalance(balance.availableDays, -measures.days) : null;

  return (
    <Stack
      row
      aria-live="polite"
      style={{ padding: SPACE.md, borderRadius: CORNER.field, backgroundColor: colors.chip }}
    >
      <Figure label={t('requests.form.thisRequest')}>{amount}</Figure>
      {left != null && (
        <Figure label={t('requests.form.balanceAfter')} color={left < 0 ? 'error' : 'text'}>
          {left < 0 ? t('requests.balance.short', { count: -left }) : formatDays(left)}
        </Figure>
      )}
    </Stack>
  );
}
