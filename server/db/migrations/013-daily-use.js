export async function countDailyUse({ createTable, addColumns }) {
  // One row an account: the last day on which it sent anything.
  await createTable('dailyUse', {
    employeeId: 'text primary key references employees (id)',
    date: 'text not null',
    files: 'int not null',
    bytes: 'int not null',
    punches: 'int not null',
    enrolments: 'int not null',
  });

  // Null for a PDF, and for a picture stored before this.
  await addColumns('media', { pixels: 'int' });
}
