import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { useTranslation } from 'react-i18next';
import { formatFullDay } from '../../../rules/writtenDate.js';
import { useMarkRead, useMessages, useUnreadCount } from '../../queries/inbox';
import { messageOf } from '../../utils/errors';
import { flashNotice } from '../../utils/toast';

const tab = (screen) => ['Tabs', { screen }, { pop: true }];

/** For each thing that a message can be about, its icon and the arguments of `navigate` that open it. */
const SUBJECTS = {
  attendance: { icon: 'time-outline', route: (id) => (id ? ['PunchDetail', { id }] : tab('Attendance')) },
  correction: { icon: 'create-outline', route: () => tab('Attendance') },
  review: { icon: 'flag-outline', route: () => ['FlagReview'] },
  faceReference: { icon: 'happy-outline', route: () => ['FaceEnrolment'] },
  request: {
    icon: 'file-tray-full-outline',
    route: (id) => (id ? ['RequestDetail', { id }] : tab('Requests')),
  },
  slip: { icon: 'wallet-outline', route: (id) => (id ? ['SlipDetail', { id }] : tab('Slips')) },
};

function dayOf({ createdAt }, t) {
  if (isToday(createdAt)) return t('inbox.today');
  return isYesterday(createdAt) ? t('inbox.yesterday') : formatFullDay(createdAt);
}

/** `items` are the messages with their `icon`, and a `heading` on the first of each day. */
export function useInbox() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMessages();
  const [markOne, markAll] = [useMarkRead(), useMarkRead()];
  const days = query.items.map((message) => dayOf(message, t));

  return {
    query,
    items: query.items.map((message, index) => ({
      ...message,
      icon: SUBJECTS[message.about]?.icon ?? 'notifications-outline',
      heading: days[index] === days[index - 1] ? null : days[index],
    })),
    unread: useUnreadCount(),
    open({ id, about, aboutId, readAt }) {
      if (!readAt) markOne.mutate({ ids: [id] });
      // A newer server may tell of things that this app has no screen for.
      if (SUBJECTS[about]) navigation.navigate(...SUBJECTS[about].route(aboutId));
    },
    markingAll: markAll.isPending,
    markAll: () =>
      markAll.mutate({}, { onError: (error) => flashNotice({ tone: 'error', title: messageOf(error) }) }),
  };
}
