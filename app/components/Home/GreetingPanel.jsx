import { useTranslation } from 'react-i18next';
import { greetingKey } from '../../utils/dates';
import { AppText, Monogram, Panel, Stack } from '../common';
import { InboxButton } from '../Inbox/InboxButton';

export function GreetingPanel({ employee }) {
  const { t } = useTranslation();
  return (
    <Panel>
      <Stack row>
        <Stack row grow accessible>
          <Monogram name={employee.fullName} size={48} />
          <Stack grow gap="none">
            <AppText variant="detail" color="muted">
              {t(greetingKey())}
            </AppText>
            <AppText variant={employee.fullName?.length > 24 ? 'heading' : 'title'} numberOfLines={2}>
              {employee.fullName}
            </AppText>
            <AppText variant="caption" color="muted" numberOfLines={1}>
              {[employee.employeeNo, employee.position].filter(Boolean).join(' · ')}
            </AppText>
          </Stack>
        </Stack>
        <InboxButton />
      </Stack>
    </Panel>
  );
}
