import { AttendanceExport } from '../../screens/AttendanceExport';
import { CompanyDay } from '../../screens/CompanyDay';
import { FlagReview } from '../../screens/FlagReview';
import { Inbox } from '../../screens/Inbox';
import { PublishSlips } from '../../screens/PublishSlips';
import { PunchDetail } from '../../screens/PunchDetail';
import { PunchEntry } from '../../screens/PunchEntry';
import { PunchEntryPerson } from '../../screens/PunchEntryPerson';
import { RestoreCheck } from '../../screens/RestoreCheck';
import { Rollout } from '../../screens/Rollout';
import { SpotChecks } from '../../screens/SpotChecks';
import { StaffImport } from '../../screens/StaffImport';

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
  { name: 'Inbox', component: Inbox, title: 'inbox.title' },
  { name: 'Rollout', component: Rollout, title: 'rollout.title' },
  { name: 'RestoreCheck', component: RestoreCheck, title: 'server.restore.title' },
  { name: 'StaffImport', component: StaffImport, title: 'sheets.staff.title' },
  { name: 'PublishSlips', component: PublishSlips, title: 'sheets.slips.title' },
  { name: 'AttendanceExport', component: AttendanceExport, title: 'sheets.export.title' },
];
