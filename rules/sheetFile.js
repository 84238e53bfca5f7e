export const LARGEST_SHEET_BYTES = 10 * 1024 * 1024;

export const DECIMAL_MARKS = ['.', ','];

/** What a CSV can be read as. */
export const ENCODINGS = [
  ...['utf-8', 'utf-16', 'windows-1252', 'windows-1250', 'windows-1251', 'windows-1253', 'windows-1254'],
  ...['windows-1256', 'windows-1257', 'windows-874', 'gb18030', 'big5', 'shift_jis', 'euc-kr'],
];

/** The staff template's heading for each field. */
export const STAFF_HEADINGS = {
  employeeNo: 'Employee No',
  fullName: 'Full Name',
  email: 'Email',
  phone: 'Phone',
  emergencyContact: 'Emergency Contact',
  department: 'Department',
  position: 'Position',
  workMode: 'Work Mode',
  role: 'Role',
  supervisorNo: 'Supervisor No',
  location: 'Location',
  active: 'Active',
  leaveBalanceDays: 'Leave Balance Days',
  joinedOn: 'Joined On',
  leftOn: 'Left On',
};

// An upload's fields that list columns, and the role that each gives them.
export const STAFF_MARKS = Object.fromEntries(
  [...Object.keys(STAFF_HEADINGS), 'ignore'].map((field) => [field, field]),
);
export const PAYROLL_MARKS = {
  earnings: 'earning',
  deductions: 'deduction',
  net: 'net',
  ignore: 'ignore',
  employeeNo: 'employeeNo',
  fullName: 'fullName',
  periodColumn: 'period',
};
