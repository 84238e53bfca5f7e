import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../rules/money.js';
import { PAYROLL_MARKS } from '../../../rules/sheetFile.js';
import { slipPeriodForm } from '../../../rules/slipForm.js';
import { formatPeriod } from '../../../rules/writtenDate.js';
import { refreshSlips, useUsualCurrency } from '../../queries/slips';
import { sendPayrollSheet } from '../../services/api/sheets';
import { withdrawPeriod } from '../../services/api/slips';
import { flashNotice } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useForm } from '../common/useForm';
import { currentPeriodOf } from './useNewSlip';
import { useNoScreenshots } from './useSlipLock';
import { useSheetImport } from './useSheetImport';

const periodOnly = slipPeriodForm.omit(['currency']);

export function usePublishSlips() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  useNoScreenshots();

  const form = useForm({
    initialValues: { type: 'pay', period: currentPeriodOf('pay'), currency: '' },
    schema: slipPeriodForm,
  });
  const period = slipPeriodForm.isValidSync(form.values) ? slipPeriodForm.cast(form.values) : null;
  const { values, setValues } = form;
  const periodName = periodOnly.isValidSync(values)
    ? { period: formatPeriod(values.period.trim()), context: values.type }
    : null;
  const currency = useUsualCurrency();
  useEffect(
    () => void (currency && setValues((typed) => ({ ...typed, currency: typed.currency || currency }))),
    [currency, setValues],
  );

  const sheet = useSheetImport({
    send: sendPayrollSheet,
    roleFields: PAYROLL_MARKS,
    fields: period,
    onApplied: refreshSlips,
  });

  async function withdrawAll(reason) {
    const { withdrawn } = await withdrawPeriod({ type: values.type, period: values.period, reason });
    refreshSlips();
    flashNotice({ title: t('slips.withdrawAll.done', { count: withdrawn }) });
  }

  async function publish() {
    const agreed = await confirm({
      title: t('sheets.slips.confirmTitle', { period: formatPeriod(period.period) }),
      message: t('sheets.slips.confirmMessage', {
        name: t(`slips.name.${period.type}`),
        net: formatMoney(sheet.report.totals.net, period.currency),
      }),
      confirmLabel: t('sheets.slips.apply'),
    });
    if (agreed) sheet.apply();
  }

  return { form, sheet, needsPeriod: Boolean(sheet.slot.file && !period), periodName, publish, withdrawAll };
}
