export async function createExportLog({ createTable, createIndex, refuse }) {
  await createTable('exports', {
    id: 'text primary key',
    firstDate: 'text not null',
    lastDate: 'text not null',
    exportedBy: 'text not null references employees (id)',
    exportedAt: 'text not null',
  });
  await createIndex('exports', ['lastDate']);
  await refuse('delete', 'exports');

  await createTable('changesSinceExport', {
    date: 'text not null',
    // Null when the change is everyone's, as a holiday is.
    employeeId: 'text references employees (id)',
  });
  await createIndex('changesSinceExport', ['date', 'employeeId']);

  // For the overview, which asks who is still in from last night.
  await createIndex('shifts', ['date', 'employeeId'], { where: '"outId" is null' });
}
