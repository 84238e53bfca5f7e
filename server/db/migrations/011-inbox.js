export async function createInbox({ createTable, createIndex, addColumns }) {
  await createTable('messages', {
    id: 'text primary key',
    employeeId: 'text not null references employees (id) deferrable initially deferred',
    about: 'text not null',
    aboutId: 'text',
    tone: 'text not null',
    title: 'text not null',
    text: 'text not null',
    createdAt: 'text not null',
    readAt: 'text',
    mailDueAt: 'text',
  });
  await createIndex('messages', ['employeeId', 'id']);
  await createIndex('messages', ['employeeId'], { where: '"readAt" is null' });
  await createIndex('messages', ['mailDueAt'], { where: '"mailDueAt" is not null' });

  await addColumns('faceReferences', { deviceHash: 'text' });
  await createIndex('faceReferences', ['inForce', 'employeeId']);
}
