import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { plusDays } from '../../../rules/localTime.js';
import { refreshAttendance } from '../../queries/attendance';
import { useExportReadiness, useLastExport } from '../../queries/exports';
import { SHEET_TIMEOUT_MS } from '../../services/api/sheets';
import { isRange, plusMonths, toMonth } from '../../utils/dates';
import { useFileAction } from '../common/useFileAction';

const daysOf = (month) => ({ from: `${month}-01`, to: plusDays(`${plusMonths(month, 1)}-01`, -1) });

export function useAttendanceExport() {
  const { t } = useTranslation();
  const [choices, setChoices] = useState({
    period: 'month',
    month: toMonth(),
    by: 'day',
    decimalMark: '.',
    keepZeros: true,
  });
  const { period, month, dates, ...format } = choices;
  const range = (period === 'range' && dates) || daysOf(month);
  const isValid = isRange(range);
  const readiness = useExportReadiness(range, isValid);
  const lastExport = useLastExport(range, isValid).data;
  const { run, busy } = useFileAction('share');

  function download() {
    const title = t(`desk.export.file.${format.by}`, {
      period: period === 'month' ? month : t('desk.export.fileRange', range),
    });
    const params = { ...(period === 'month' ? { month } : range), ...format };
    run(
      { url: '/attendance/export', params, timeout: SHEET_TIMEOUT_MS, title },
      { onSettled: refreshAttendance },
    );
  }

  return {
    choices,
    setter: (name) => (value) => setChoices({ ...choices, [name]: value }),
    range,
    isValid,
    readiness,
    lastExport,
    busy,
    download,
  };
}
