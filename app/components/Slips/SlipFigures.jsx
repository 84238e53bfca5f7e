import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAmount, formatMoney } from '../../../rules/money.js';
import { formatFullDay, formatPeriod } from '../../../rules/writtenDate.js';
import { SPACE } from '../../constants/theme';
import { AppText, Chip, Divider, Panel, Stack } from '../common';
import { AmountLine } from './AmountLine';

function LinesTable({ slip, kind, total }) {
  const { t } = useTranslation();
  const lines = slip.lines.filter((line) => line.kind === kind);
  const currency = (
    <AppText variant="detail" color="muted">
      {slip.currency}
    </AppText>
  );

  return (
    <Panel title={t(`slips.lines.${kind}.title`)} right={currency}>
      <Stack>
        {lines.map(({ label, amount }, index) => (
          <AmountLine key={index} label={label} amount={formatAmount(amount, slip.currency)} />
        ))}
        {lines.length === 0 && <AppText color="muted">{t('common.none')}</AppText>}
        <Divider />
        <AmountLine
          strong
          label={t(`slips.lines.${kind}.total`)}
          amount={formatAmount(total, slip.currency)}
        />
      </Stack>
    </Panel>
  );
}

export function SlipFigures({ slip }) {
  const { t } = useTranslation();
  return (
    <>
      <Panel>
        <Stack center style={styles.summary}>
          <Chip tone="accent" label={`${t(`slips.name.${slip.type}`)} · ${formatPeriod(slip.period)}`} />
          <Stack center accessible gap="none">
            <AppText variant="detail" color="muted">
              {t('slips.net')}
            </AppText>
            <AppText variant="display" center tabular>
              {formatMoney(slip.net, slip.currency)}
            </AppText>
          </Stack>
          <AppText variant="detail" color="muted" center>
            {[
              [slip.employeeName, slip.employeeNo, slip.position],
              [slip.companyName, t('slips.published', { date: formatFullDay(slip.publishedAt) })],
            ]
              .map((parts) => parts.filter(Boolean).join(' · '))
              .join('\n')}
          </AppText>
        </Stack>
      </Panel>
      <LinesTable slip={slip} kind="earning" total={slip.totalEarnings} />
      <LinesTable slip={slip} kind="deduction" total={slip.totalDeductions} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: SPACE.xs },
});
