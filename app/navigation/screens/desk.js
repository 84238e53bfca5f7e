import { CompanyDay } from '../../screens/CompanyDay';
import { FlagReview } from '../../screens/FlagReview';
import { PunchDetail } from '../../screens/PunchDetail';
import { PunchEntry } from '../../screens/PunchEntry';
import { PunchEntryPerson } from '../../screens/PunchEntryPerson';
import { SpotChecks } from '../../screens/SpotChecks';

export default [
  { name: 'PunchDetail', component: PunchDetail, title: 'attendance.detailTitle' },
  { name: 'FlagReview', component: FlagReview, title: 'review.title' },
  { name: 'CompanyDay', component: CompanyDay, title: 'desk.day.title' },
  { name: 'SpotChecks', component: SpotChecks, title: 'desk.spot.title' },
  { name: 'PunchEntryPerson', component: PunchEntryPerson, title: 'review.entry.whose' },
  {
    name: 'PunchEntry',
    component: PunchEntry,
    title: ({ punchId }, t) => t(punchId ? 'review.entry.correctTitle' : 'review.entry.title'),
  },
];
