import { useTranslation } from 'react-i18next';
import { sendStaffSheet, SHEET_TIMEOUT_MS } from '../services/api/sheets';
import { useConfirm } from './useConfirm';
import { useFileAction } from './useFileAction';
import { useSheetImport } from './useSheetImport';

export function useStaffImport() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [template, codes] = [useFileAction('share'), useFileAction('print')];

  async function printCodes() {
    const agreed = await confirm({
      title: t('sheets.codes.confirmTitle'),
      message: t('sheets.codes.confirmMessage'),
      confirmLabel: t('sheets.codes.confirm'),
    });
    if (!agreed) return;
    codes.run({
      url: '/employees/sign-in-codes',
      method: 'post',
      timeout: SHEET_TIMEOUT_MS,
      title: t('sheets.codes.title'),
    });
  }

  return {
    sheet: useSheetImport({ send: sendStaffSheet, refreshes: ['employees'] }),
    templateButton: {
      busy: template.busy,
      onPress: () =>
        template.run({ url: '/employees/import/template', title: t('sheets.staff.templateFile') }),
    },
    codesButton: { busy: codes.busy, onPress: printCodes },
  };
}
