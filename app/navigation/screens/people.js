import { ChangePassword } from '../../screens/ChangePassword';
import { Directory } from '../../screens/Directory';
import { EditContact } from '../../screens/EditContact';
import { EditEmployee } from '../../screens/EditEmployee';
import { FaceApproval } from '../../screens/FaceApproval';
import { FaceEnrolment } from '../../screens/FaceEnrolment';
import { Profile } from '../../screens/Profile';
import { SetPassword } from '../../screens/SetPassword';

export default [
  { name: 'Profile', component: Profile, title: 'common.tabs.Profile' },
  { name: 'EditContact', component: EditContact, title: 'profile.contact.title' },
  { name: 'SetPassword', component: SetPassword, title: 'auth.password.title' },
  { name: 'ChangePassword', component: ChangePassword, title: 'profile.password.title' },
  { name: 'FaceEnrolment', component: FaceEnrolment, title: 'faces.title', ownHeader: true },
  { name: 'Directory', component: Directory, title: 'directory.title' },
  {
    name: 'EditEmployee',
    component: EditEmployee,
    title: ({ id }, t) => t(id ? 'employees.edit' : 'employees.add'),
  },
  { name: 'FaceApproval', component: FaceApproval, title: 'faces.approval.title' },
];
