import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SHEET_TIMEOUT_MS } from '../services/api/sheets';
import { toMonth } from '../utils/dates';
import { useFileAction } from './useFileAction';

export function useAttendanceExport() {
  const { t } = useTranslation();
  const [choices, setChoices] = useState({ month: toMonth(), decimalMark: '.', keepZeros: true });
  const { run, busy } = useFileAction('share');

  return {
    choices,
    setter: (name) => (value) => setChoices({ ...choices, [name]: value }),
    busy,
    exportMonth: () =>
      run({
        url: '/attendance/export',
        params: choices,
        timeout: SHEET_TIMEOUT_MS,
        title: t('sheets.export.file', choices),
      }),
  };
}
