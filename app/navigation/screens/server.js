import { RestoreCheck } from '../../screens/RestoreCheck';

export default [{ name: 'RestoreCheck', component: RestoreCheck, title: 'server.restore.title' }];
