import { randomUUID } from 'node:crypto';

export async function prepareHosting({ db, createTable, addColumns }) {
  await db.insertInto('settings').values({ key: 'companyId', value: randomUUID() }).execute();
  // The one folder that this database is served with. A backup leaves the row out.
  await createTable('dataFolder', { id: 'text primary key' });

  await createTable('restores', {
    id: 'text primary key',
    backupAt: 'text not null',
    restoredAt: 'text not null',
  });
  await createTable('restoreChecks', {
    id: 'text primary key',
    restoreId: 'text not null references restores (id)',
    employeeId: 'text not null references employees (id)',
  });

  await createTable('removedAdministrators', {
    employeeId: 'text primary key references employees (id)',
    removedBy: 'text not null references employees (id)',
    handedOver: 'int not null',
    expiresAt: 'text not null',
  });
  await addColumns('signInCodes', { source: 'text', otherTries: 'int not null default 0' });
}
