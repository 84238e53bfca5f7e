import { EmployeeSlips } from '../../screens/EmployeeSlips';
import { NewSlip } from '../../screens/NewSlip';
import { SlipDetail } from '../../screens/SlipDetail';
import { Slips } from '../../screens/Slips';

export default [
  { name: 'Slips', component: Slips, title: 'common.tabs.Slips' },
  { name: 'SlipDetail', component: SlipDetail, title: 'slips.detailTitle' },
  {
    name: 'EmployeeSlips',
    component: EmployeeSlips,
    title: ({ name }, t) => name ?? t('slips.chooseEmployee'),
  },
  { name: 'NewSlip', component: NewSlip, title: 'slips.form.title' },
];
