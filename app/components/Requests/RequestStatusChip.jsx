import { useTranslation } from 'react-i18next';
import { Chip } from '../common';

const TONES = {
  draft: 'info',
  pending: 'warning',
  approved: 'success',
  rejected: 'error',
  cancelled: 'neutral',
};

export function RequestStatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip dot tone={TONES[status]} label={t(`requests.status.${status}`)} />;
}
