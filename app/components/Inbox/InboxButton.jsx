import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadCount } from '../../queries/inbox';
import { CountBadge, IconTile, Tappable } from '../common';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <Tappable
      shrinkTo={0.94}
      label={count > 0 ? t('inbox.withUnread', { count }) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
    >
      <IconTile round icon="notifications-outline" size={44} />
      <CountBadge count={count} style={{ top: -4, end: -4 }} />
    </Tappable>
  );
}
