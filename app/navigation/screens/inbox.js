import { Inbox } from '../../screens/Inbox';
import { Rollout } from '../../screens/Rollout';

export default [
  { name: 'Inbox', component: Inbox, title: 'inbox.title' },
  { name: 'Rollout', component: Rollout, title: 'rollout.title' },
];
