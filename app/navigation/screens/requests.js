import { EmployeeRequests } from '../../screens/EmployeeRequests';
import { RequestDetail } from '../../screens/RequestDetail';
import { RequestForm } from '../../screens/RequestForm';
import { Requests } from '../../screens/Requests';
import { Team } from '../../screens/Team';
import { WorkCalendar } from '../../screens/WorkCalendar';

export default [
  { name: 'Requests', component: Requests, title: 'requests.title' },
  { name: 'RequestForm', component: RequestForm, title: ({ type }, t) => t(`requests.form.title.${type}`) },
  { name: 'RequestDetail', component: RequestDetail, title: 'requests.detail.title' },
  { name: 'EmployeeRequests', component: EmployeeRequests, title: 'requests.title' },
  { name: 'Team', component: Team, title: 'requests.team.title' },
  { name: 'WorkCalendar', component: WorkCalendar, title: 'requests.calendar.title' },
];
