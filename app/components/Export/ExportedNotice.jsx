import { useTranslation } from 'react-i18next';
import { formatInstant } from '../../../rules/writtenDate.js';
import { useIsHr } from '../../hooks/common/useEmployee';
import { useLastExport } from '../../queries/exports';
import { isRange } from '../../utils/dates';
import { Notice } from '../common';

/** Warns HR, beside a change, that payroll already has one of the days from `from` to `to`. */
export function ExportedNotice({ from, to = from }) {
  const { t } = useTranslation();
  const asks = useIsHr() && isRange({ from, to });
  const { data: last } = useLastExport({ from, to }, asks);
  if (!asks || !last) return null;
  return (
    <Notice
      tone="warning"
      icon="download"
      title={t(from === to ? 'desk.exported.day' : 'desk.exported.days')}
      message={t('desk.exported.message', {
        name: last.exportedByName,
        when: formatInstant(last.exportedAt),
      })}
    />
  );
}
