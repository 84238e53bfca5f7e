import { useTranslation } from 'react-i18next';
import { AppText, Button, GroupTitle, PagedList, Screen, Stack } from '../components/common';
import { MessageCard } from '../components/Inbox/MessageCard';
import { TOUCH_TARGET } from '../constants/theme';
import { useInbox } from '../hooks/people/useInbox';

export function Inbox() {
  const { t } = useTranslation();
  const { query, items, unread, open, markAll, markingAll } = useInbox();

  // It keeps its height when nothing is unread, so that the list does not jump.
  const header = items.length > 0 && (
    <Stack row style={{ minHeight: TOUCH_TARGET + 4 }}>
      <AppText color="muted" style={{ flex: 1, marginStart: 4 }}>
        {unread > 0 ? t('inbox.unreadCount', { count: unread }) : t('inbox.allRead')}
      </AppText>
      {unread > 0 && (
        <Button variant="plain" title={t('inbox.markAll')} busy={markingAll} onPress={markAll} />
      )}
    </Stack>
  );

  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        items={items}
        header={header}
        renderItem={(message) => (
          <>
            {message.heading && <GroupTitle>{message.heading}</GroupTitle>}
            <MessageCard message={message} onPress={() => open(message)} />
          </>
        )}
        empty={{ icon: 'notifications-outline', title: t('inbox.empty'), message: t('inbox.emptyWhy') }}
      />
    </Screen>
  );
}
