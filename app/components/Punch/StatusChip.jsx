import { useTranslation } from 'react-i18next';
import { STATUS_TONES } from '../../constants/attendance';
import { Chip } from '../common';

/** The status of a punch or a day. */
export function StatusChip({ status }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`attendance.status.${status}`)}
      tone={STATUS_TONES[status]}
      icon={status === 'waiting' ? 'cloud-upload-outline' : undefined}
    />
  );
}
