export async function createRequests({ createTable, createIndex, refuse }) {
  await createTable('requests', {
    id: 'text primary key',
    employeeId: 'text not null references employees (id)',
    type: 'text not null',
    leaveType: 'text',
    startDate: 'text not null',
    endDate: 'text not null',
    startTime: 'text',
    endTime: 'text',
    days: 'int',
    hours: 'real',
    note: 'text not null',
    attachmentKey: 'text references media (key)',
    status: 'text not null',
    approverId: 'text references employees (id)',
    decisionReason: 'text',
    createdAt: 'text not null',
    decidedAt: 'text',
  });
  await createIndex('requests', ['employeeId', 'id']);
  await createIndex('requests', ['employeeId', 'status', 'endDate']);
  await createIndex('requests', ['status', 'id']);
  // Sweeping unused uploads checks this reference for each one.
  await createIndex('requests', ['attachmentKey']);
  await refuse('delete', 'requests');

  await createTable('holidays', {
    id: 'text primary key',
    date: 'text not null',
    name: 'text not null',
    withdrawn: 'int not null',
  });
  await createIndex('holidays', ['date'], { unique: true, where: 'withdrawn = 0' });
  await refuse('delete', 'holidays');
}
