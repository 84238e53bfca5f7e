import { STAFF_HEADINGS } from '../../../rules/sheetFile.js';
import { checkDistinct } from '../findings.js';
import { giveRole } from '../marks.js';
import { keyOf } from '../reader/cells.js';

/** Headings that mean the same as the template's. */
const ALSO = {
  fullName: /^((employee)?name|nama(lengkap|karyawan)?)$/,
  email: /^(emailaddress|workemail)$/,
  phone: /^(phone(no|number)|mobile|(no)?(hp|telepon))$/,
  department: /^(dept|departemen)$/,
  position: /^(jobtitle|jabatan)$/,
  supervisorNo: /^supervisor(number|id)?$/,
  location: /^(locationname|lokasi)$/,
  leaveBalanceDays: /^leavebalance$/,
  joinedOn: /^(joined|(join|hire|start)date|tanggalmasuk)$/,
  leftOn: /^(leavingdate|tanggalkeluar)$/,
};
const NAME_PARTS = ['firstname', 'middlename', 'lastname', 'surname'];

/** The columns that hold each field. Only the name can have several. Other columns are reported and left out. */
export function matchColumns(sheet) {
  const { columns, headingRow, findings } = sheet;
  const matched = { employeeNo: [sheet.numberColumn] };
  for (const [field, heading] of Object.entries(STAFF_HEADINGS).slice(1)) {
    matched[field] = giveRole(columns, field, ({ key }) => key === keyOf(heading) || ALSO[field]?.test(key));
    if (field !== 'fullName' || !matched[field].every(({ marked, remembered }) => marked || remembered))
      checkDistinct(matched[field], () => field, sheet);
  }
  if (!matched.fullName.length)
    matched.fullName = giveRole(columns, 'fullName', ({ key }) => NAME_PARTS.includes(key));
  matched.fullName.sort((a, b) => NAME_PARTS.indexOf(a.key) - NAME_PARTS.indexOf(b.key));

  for (const column of columns.filter(({ role }) => !role)) {
    column.role = 'ignore';
    if (!column.marked && column.remembered !== 'ignore')
      findings.warn(headingRow, column, 'This column is left out, unless you choose what it holds');
  }
  return matched;
}
