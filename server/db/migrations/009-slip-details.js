export async function addSlipDetails({ db, addColumns, createTable }) {
  const fromEmployee = {
    employeeName: 'fullName',
    employeeNo: 'employeeNo',
    position: 'position',
    department: 'department',
  };
  // `withdrawnKey` is the media of the PDF that says so, once it has been asked for.
  const added = [...Object.keys(fromEmployee), 'companyName', 'withdrawnKey'];
  await addColumns('slips', Object.fromEntries(added.map((column) => [column, 'text'])));
  const today = (field) =>
    db.selectFrom('employees').select(`employees.${field}`).whereRef('employees.id', '=', 'slips.employeeId');
  await db
    .updateTable('slips')
    .set(Object.fromEntries(Object.entries(fromEmployee).map(([column, field]) => [column, today(field)])))
    .execute();

  // How HR has marked the columns of a kind of sheet. JSON: {heading: role}
  await createTable('sheetMarks', { sheet: 'text primary key', marks: 'text not null' });
}
