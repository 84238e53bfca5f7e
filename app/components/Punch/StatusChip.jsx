import { useTranslation } from 'react-i18next';
import { TONE_OF_STATUS } from '../../constants/attendance';
import { Chip } from '../common';

/** The status of a punch or a day. */
export function StatusChip({ status }) {
  const { t } = useTranslation();
  return (
    <Chip
      label={t(`attendance.status.${status}`)}
      tone={TONE_OF_STATUS[status]}
      icon={status === 'waiting' ? 'cloud-upload-outline' : undefined}
    />
  );
}
