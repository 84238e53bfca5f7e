import { checkDistinct } from '../findings.js';

/** Each field's heading in the template, then other headings that mean the same. */
const HEADINGS = {
  employeeNo: ['Employee No'],
  fullName: ['Full Name', 'name', 'employeename'],
  email: ['Email', 'emailaddress', 'workemail'],
  phone: ['Phone', 'phoneno', 'phonenumber', 'mobile'],
  emergencyContact: ['Emergency Contact'],
  department: ['Department', 'dept'],
  position: ['Position', 'jobtitle'],
  workMode: ['Work Mode'],
  role: ['Role'],
  supervisorNo: ['Supervisor No', 'supervisor', 'supervisornumber', 'supervisorid'],
  location: ['Location', 'locationname'],
  active: ['Active'],
  leaveBalanceDays: ['Leave Balance Days', 'leavebalance'],
};

export const TEMPLATE_HEADINGS = Object.values(HEADINGS).map(([heading]) => heading);

export const headingOf = (field) => HEADINGS[field][0];

const fieldOf = ({ key }) =>
  Object.keys(HEADINGS).find((field) => field.toLowerCase() === key || HEADINGS[field].includes(key));

/** The sheet's columns by the field that each holds. Other columns are reported and left out. */
export function matchColumns(table, findings) {
  const columns = table.columns.map((column) => ({
    ...column,
    field: column.index === table.employeeNoIndex ? 'employeeNo' : fieldOf(column),
  }));
  for (const column of columns.filter(({ field }) => !field)) {
    findings.warn(
      table.headingRow,
      column,
      'This column is left out, because it is not one of the template’s',
    );
  }
  const known = columns.filter(({ field }) => field);
  checkDistinct(known, ({ field }) => field, table, findings);
  return Object.fromEntries(known.toReversed().map((column) => [column.field, column]));
}
