import { useTranslation } from 'react-i18next';
import { formatAmount, formatMoney } from '../../../rules/money.js';
import { Panel, SwitchRow } from '../common';
import { AmountLine } from '../Slips/AmountLine';
import { DecimalMarkChoice } from './DecimalMarkChoice';
import { SheetPreview } from './SheetPreview';

export function PayrollPreview({ sheet }) {
  const { report, choices, choose } = sheet;
  const { t } = useTranslation();
  const { totals, currency } = report;
  const shown = (amount) => formatAmount(amount, currency);
  const asksMark = Boolean(report.needsDecimalMark || choices.decimalMark);
  const asksReplace = report.updated > 0;
  const figures = [
    <AmountLine key="earnings" label={t('slips.lines.earning.total')} amount={shown(totals.earnings)} />,
    <AmountLine
      key="deductions"
      label={t('slips.lines.deduction.total')}
      amount={shown(totals.deductions)}
    />,
    <AmountLine key="net" strong label={t('slips.net')} amount={formatMoney(totals.net, currency)} />,
  ];

  return (
    <SheetPreview job="slips" sheet={sheet} figures={figures} valueOf={({ net }) => shown(net)}>
      {(asksMark || asksReplace) && (
        <Panel>
          {asksMark && (
            <DecimalMarkChoice
              label={t('sheets.slips.decimalMark')}
              value={choices.decimalMark}
              onChange={(decimalMark) => choose({ decimalMark })}
            />
          )}
          {asksReplace && (
            <SwitchRow
              label={t('sheets.slips.replace')}
              hint={t('sheets.slips.replaceHint')}
              value={choices.replace}
              onChange={(replace) => choose({ replace })}
            />
          )}
        </Panel>
      )}
    </SheetPreview>
  );
}
