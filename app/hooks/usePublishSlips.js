import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../rules/money.js';
import { COLUMN_MARKS } from '../../rules/sheetFile.js';
import { slipPeriodForm } from '../../rules/slipForm.js';
import { formatPeriod } from '../../rules/writtenDate.js';
import { sendPayrollSheet } from '../services/api/sheets';
import { currentPeriodOf } from '../utils/slipPeriod';
import { useConfirm } from './useConfirm';
import { useForm } from './useForm';
import { useNoScreenshots } from './useNoScreenshots';
import { useSheetImport } from './useSheetImport';

/** `{C: 'deduction'}` as the upload's `deductions: '$C'`, and likewise for each role. */
function markFields(marks) {
  const lettersOf = (role) => Object.keys(marks).filter((letter) => marks[letter] === role);
  return Object.fromEntries(
    Object.entries(COLUMN_MARKS).map(([field, role]) => [
      field,
      lettersOf(role)
        .map((letter) => `$${letter}`)
        .join(','),
    ]),
  );
}

export function usePublishSlips() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  useNoScreenshots();

  const form = useForm({
    initialValues: { type: 'pay', period: currentPeriodOf('pay'), currency: '' },
    schema: slipPeriodForm,
  });
  const period = slipPeriodForm.isValidSync(form.values) ? slipPeriodForm.cast(form.values) : null;

  const sheet = useSheetImport({
    send: sendPayrollSheet,
    refreshes: ['slips'],
    fieldsOf: ({ marks, decimalMark, replace }) =>
      period && {
        ...period,
        ...(marks && markFields(marks)),
        ...(decimalMark && { decimalMark }),
        replace: String(Boolean(replace)),
      },
  });

  function markColumn(letter, role) {
    // Once any deductions are named the server proposes none, so those on show are named too.
    const shown = sheet.report.columns.filter((column) => column.role === 'deduction');
    const marks = {
      ...Object.fromEntries(shown.map((column) => [column.letter, column.role])),
      ...sheet.choices.marks,
    };
    sheet.choose({ marks: { ...marks, [letter]: role } });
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

  return { form, sheet, needsPeriod: Boolean(sheet.slot.file && !period), markColumn, publish };
}
