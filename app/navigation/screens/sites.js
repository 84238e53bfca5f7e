import { ChangePassword } from '../../screens/ChangePassword';
import { Directory } from '../../screens/Directory';
import { EditContact } from '../../screens/EditContact';
import { EditSite } from '../../screens/EditSite';
import { OperationalClock } from '../../screens/OperationalClock';
import { Profile } from '../../screens/Profile';
import { SiteDetail } from '../../screens/SiteDetail';
import { Sites } from '../../screens/Sites';

export default [
  {
    name: 'OperationalClock',
    component: OperationalClock,
    title: 'sites.scan.heading',
    options: { headerShown: false },
  },
  { name: 'Sites', component: Sites, title: 'sites.title' },
  { name: 'SiteDetail', component: SiteDetail, title: 'sites.detailTitle' },
  { name: 'EditSite', component: EditSite, title: ({ site }, t) => t(site ? 'sites.edit' : 'sites.add') },
  { name: 'Directory', component: Directory, title: 'directory.title' },
  { name: 'Profile', component: Profile, title: 'common.tabs.Profile' },
  { name: 'EditContact', component: EditContact, title: 'profile.contact.title' },
  { name: 'ChangePassword', component: ChangePassword, title: 'profile.password.title' },
];
