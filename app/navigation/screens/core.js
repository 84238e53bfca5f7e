import { AttendanceHistory } from '../../screens/AttendanceHistory';
import { EditEmployee } from '../../screens/EditEmployee';
import { EditLocation } from '../../screens/EditLocation';
import { FaceApproval } from '../../screens/FaceApproval';
import { FaceEnrolment } from '../../screens/FaceEnrolment';
import { HeadOfficeClock } from '../../screens/HeadOfficeClock';
import { Home } from '../../screens/Home';
import { Locations } from '../../screens/Locations';
import { PunchDetail } from '../../screens/PunchDetail';
import { SetPassword } from '../../screens/SetPassword';

const OWN_HEADER = { headerShown: false };
const addOrEdit =
  (subject) =>
  ({ id }, t) =>
    t(`${subject}.${id ? 'edit' : 'add'}`);

export default [
  { name: 'Home', component: Home, title: 'common.tabs.Home', options: OWN_HEADER },
  { name: 'Attendance', component: AttendanceHistory, title: 'attendance.title' },
  { name: 'SetPassword', component: SetPassword, title: 'auth.password.title' },
  { name: 'FaceEnrolment', component: FaceEnrolment, title: 'faces.title', options: OWN_HEADER },
  {
    name: 'HeadOfficeClock',
    component: HeadOfficeClock,
    title: ({ kind = 'in' }, t) => t(`attendance.kind.${kind}`),
    options: OWN_HEADER,
  },
  { name: 'PunchDetail', component: PunchDetail, title: 'attendance.detailTitle' },
  { name: 'EmployeeAttendance', component: AttendanceHistory, title: ({ name }) => name },
  { name: 'EditEmployee', component: EditEmployee, title: addOrEdit('employees') },
  { name: 'Locations', component: Locations, title: 'locations.title' },
  { name: 'EditLocation', component: EditLocation, title: addOrEdit('locations') },
  { name: 'FaceApproval', component: FaceApproval, title: 'faces.approval.title' },
];
