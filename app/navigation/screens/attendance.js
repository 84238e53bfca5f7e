import { AttendanceHistory } from '../../screens/AttendanceHistory';
import { FlagReview } from '../../screens/FlagReview';
import { HeadOfficeClock } from '../../screens/HeadOfficeClock';
import { Home } from '../../screens/Home';
import { OperationalClock } from '../../screens/OperationalClock';
import { PunchDetail } from '../../screens/PunchDetail';
import { PunchEntry } from '../../screens/PunchEntry';
import { PunchEntryPerson } from '../../screens/PunchEntryPerson';

export default [
  { name: 'Home', component: Home, title: 'common.tabs.Home', ownHeader: true },
  { name: 'Attendance', component: AttendanceHistory, title: 'attendance.title' },
  {
    name: 'HeadOfficeClock',
    component: HeadOfficeClock,
    title: ({ kind = 'in' }, t) => t(`attendance.kind.${kind}`),
    ownHeader: true,
  },
  {
    name: 'OperationalClock',
    component: OperationalClock,
    title: 'sites.scan.heading',
    ownHeader: true,
  },
  { name: 'PunchDetail', component: PunchDetail, title: 'attendance.detailTitle' },
  { name: 'EmployeeAttendance', component: AttendanceHistory, title: ({ name }) => name },
  { name: 'FlagReview', component: FlagReview, title: 'review.title' },
  { name: 'PunchEntryPerson', component: PunchEntryPerson, title: 'review.entry.whose' },
  {
    name: 'PunchEntry',
    component: PunchEntry,
    title: ({ punchId }, t) => t(punchId ? 'review.entry.correctTitle' : 'review.entry.title'),
  },
];
