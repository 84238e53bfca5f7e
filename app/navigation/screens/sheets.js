import { AttendanceExport } from '../../screens/AttendanceExport';
import { PublishSlips } from '../../screens/PublishSlips';
import { StaffImport } from '../../screens/StaffImport';

export default [
  { name: 'StaffImport', component: StaffImport, title: 'sheets.staff.title' },
  { name: 'PublishSlips', component: PublishSlips, title: 'sheets.slips.title' },
  { name: 'AttendanceExport', component: AttendanceExport, title: 'sheets.export.title' },
];
