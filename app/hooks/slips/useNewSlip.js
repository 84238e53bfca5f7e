import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { addUp, formatAmount, formatMoney, isCurrency, toMajor, toMinor } from '../../../rules/money.js';
import { slipForm } from '../../../rules/slipForm.js';
import { formatPeriod } from '../../../rules/writtenDate.js';
import { refreshSlips } from '../../queries/slips';
import { uploadFile } from '../../services/api/client';
import { publishSlip } from '../../services/api/slips';
import { discardPicked, chooseFile } from '../../services/device/chooseFile';
import { toMonth } from '../../utils/dates';
import { messageOf } from '../../utils/errors';
import { flashNotice } from '../../utils/toast';
import { useNoScreenshots } from './useSlipLock';
import { useScreenForm } from '../common/useScreenForm';

/** This month for pay, this year for a holiday bonus. */
export const currentPeriodOf = (type) => (type === 'pay' ? toMonth() : toMonth().slice(0, 4));

/** The net total as the typed amounts will be read, or null while one of them cannot be. */
function netOf(values) {
  const { currency, lines } = slipForm.cast(values, { assert: false });
  if (!isCurrency(currency)) return null;
  const exact = lines.map(({ kind, amount = 0 }) => ({ kind, minor: toMinor(amount, currency) }));
  if (exact.some(({ minor }) => minor == null)) return null;
  return formatMoney(toMajor(addUp(exact).net, currency), currency);
}

const valuesOf = ({ type, period, currency, lines }) => ({
  ...{ type, period, currency },
  lines: lines.map((line) => ({ ...line, amount: formatAmount(line.amount, currency) })),
});

/** A new slip, or the correction of an `old` one. */
export function useNewSlip({ employeeId, name, old, type = 'pay', currency = '' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useNoScreenshots();

  const form = useScreenForm({
    initialValues: {
      type,
      period: currentPeriodOf(type),
      currency,
      lines: [{ label: '', amount: '', kind: 'earning' }],
      pdf: null,
      ...(old && valuesOf(old)),
    },
    schema: slipForm,
    async onSubmit({ pdf, ...slip }) {
      await publishSlip({ ...slip, employeeId, replaces: old?.id, fileKey: pdf && (await uploadFile(pdf)) });
      refreshSlips();
      flashNotice({
        title: t('slips.form.done'),
        message: `${name} · ${t(`slips.name.${slip.type}`)} · ${formatPeriod(slip.period)}`,
      });
      navigation.goBack();
    },
  });

  const { pdf } = form.values;
  useEffect(() => () => void (pdf && discardPicked(pdf)), [pdf]);

  async function pickPdf() {
    try {
      const picked = await chooseFile(['application/pdf']);
      if (picked) form.setFieldValue('pdf', picked);
    } catch (error) {
      flashNotice({ tone: 'error', title: t('slips.file.failed'), message: messageOf(error) });
    }
  }

  return {
    form,
    net: netOf(form.values),
    pdfSlot: { file: pdf, onPick: pickPdf, onRemove: () => form.setFieldValue('pdf', null) },
  };
}
