import { AttendanceHistory } from '../../screens/AttendanceHistory';
import { HeadOfficeClock } from '../../screens/HeadOfficeClock';
import { Home } from '../../screens/Home';
import { OperationalClock } from '../../screens/OperationalClock';
import { ProposeTime } from '../../screens/ProposeTime';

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
  { name: 'ProposeTime', component: ProposeTime, title: 'attendance.propose.title' },
  { name: 'EmployeeAttendance', component: AttendanceHistory, title: ({ name }) => name },
];
