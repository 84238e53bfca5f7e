import { useTranslation } from 'react-i18next';
import { STAFF_MARKS } from '../../../rules/sheetFile.js';
import { refreshEmployees } from '../../queries/employees';
import { refreshRequests } from '../../queries/requests';
import { sendStaffSheet } from '../../services/api/sheets';
import { useFileAction } from '../common/useFileAction';
import { useSheetImport } from './useSheetImport';

export function useStaffImport() {
  const { t } = useTranslation();
  const template = useFileAction('share');

  return {
    sheet: useSheetImport({
      send: sendStaffSheet,
      roleFields: STAFF_MARKS,
      onApplied: () => Promise.all([refreshEmployees(), refreshRequests()]),
    }),
    templateButton: {
      busy: template.busy,
      onPress: () =>
        template.run({ url: '/employees/import/template', title: t('sheets.staff.templateFile') }),
    },
  };
}
