import { useTranslation } from 'react-i18next';
import { formatDays } from '../../utils/requestText';
import { AppText, Panel, Row } from '../common';

export function BalancePanel({ balance: { availableDays, reservedDays } }) {
  const { t } = useTranslation();
  return (
    <Panel rows>
      <Row
        title={t('requests.balance.remaining')}
        subtitle={reservedDays > 0 && t('requests.balance.reserved', { count: reservedDays })}
        right={
          <AppText variant="heading" tabular>
            {formatDays(availableDays)}
          </AppText>
        }
      />
    </Panel>
  );
}
