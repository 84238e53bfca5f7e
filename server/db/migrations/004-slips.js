export async function createSlips({ createTable, createIndex, refuse }) {
  await createTable('slips', {
    id: 'text primary key',
    employeeId: 'text not null references employees (id)',
    type: 'text not null',
    period: 'text not null',
    currency: 'text not null',
    // JSON: [{label, kind, minor}]
    lines: 'text not null',
    fileKey: 'text not null',
    // The media that `fileKey` stands for: HR's own PDF, or ours once it has been asked for.
    storedKey: 'text',
    publishedBy: 'text not null references employees (id)',
    publishedAt: 'text not null',
    withdrawnAt: 'text',
    withdrawalReason: 'text',
  });
  await createIndex('slips', ['type', 'period', 'employeeId'], {
    unique: true,
    where: '"withdrawnAt" is null',
  });
  await createIndex('slips', ['employeeId', 'period', 'id']);
  await createIndex('slips', ['period', 'id']);
  await createIndex('slips', ['fileKey']);
  await refuse('delete', 'slips');
}
