import { FlagReview } from '../../screens/FlagReview';
import { PunchEntry, PunchEntryPerson } from '../../screens/PunchEntry';

export default [
  { name: 'FlagReview', component: FlagReview, title: 'review.title' },
  { name: 'PunchEntryPerson', component: PunchEntryPerson, title: 'review.entry.whose' },
  {
    name: 'PunchEntry',
    component: PunchEntry,
    title: ({ punchId }, t) => t(punchId ? 'review.entry.correctTitle' : 'review.entry.title'),
  },
];
