import { Home } from '../../screens/Home';
import { SetPassword } from '../../screens/SetPassword';

export default [
  { name: 'Home', component: Home, title: 'common.tabs.Home', options: { headerShown: false } },
  { name: 'SetPassword', component: SetPassword, title: 'auth.password.title' },
];
