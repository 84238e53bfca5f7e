export async function createPeople({ createTable, createIndex, refuse }) {
  await createTable('settings', { key: 'text primary key', value: 'text not null' });

  await createTable('locations', {
    id: 'text primary key',
    name: 'text not null',
    latitude: 'real not null',
    longitude: 'real not null',
    radiusM: 'int not null',
    timeZone: 'text not null',
    active: 'int not null',
  });

  await createTable('employees', {
    id: 'text primary key',
    employeeNo: 'text not null unique',
    fullName: 'text not null',
    email: 'text not null unique',
    phone: 'text not null',
    emergencyContact: 'text not null',
    department: 'text not null',
    position: 'text not null',
    workMode: 'text not null',
    role: 'text not null',
    // Deferred, so that one import can add a supervisor after their reports.
    supervisorId: 'text references employees (id) deferrable initially deferred',
    locationId: 'text references locations (id)',
    active: 'int not null',
    leaveBalanceDays: 'real not null',
    searchText: 'text not null',
    passwordHash: 'text',
    firstSignInAt: 'text',
    createdAt: 'text not null',
  });
  await createIndex('employees', ['searchText', 'id']);
  await createIndex('employees', ['supervisorId']);
  await createIndex('employees', ['role']);
  await refuse('delete', 'employees');

  await createTable('sessions', {
    id: 'text primary key',
    employeeId: 'text not null references employees (id)',
    generation: 'int not null',
    openedByCodeAt: 'text',
    expiresAt: 'text not null',
  });
  await createIndex('sessions', ['employeeId']);

  await createTable('signInCodes', {
    employeeId: 'text not null references employees (id)',
    kind: 'text not null',
    codeHash: 'text not null',
    tries: 'int not null',
    expiresAt: 'text not null',
  });
  await createIndex('signInCodes', ['employeeId']);

  await createTable('attempts', {
    key: 'text primary key',
    count: 'int not null',
    expiresAt: 'text not null',
  });

  await createTable('media', {
    key: 'text primary key',
    uploaderId: 'text not null references employees (id)',
    contentType: 'text not null',
    size: 'int not null',
    sha256: 'text not null',
    purpose: 'text',
    ownerId: 'text references employees (id)',
    createdAt: 'text not null',
  });
  await createIndex('media', ['sha256']);
  await createIndex('media', ['uploaderId', 'createdAt'], { where: 'purpose is null' });

  await createTable('auditEntries', {
    id: 'text primary key',
    actorId: 'text references employees (id) deferrable initially deferred',
    entity: 'text not null',
    entityId: 'text not null',
    action: 'text not null',
    before: 'text',
    after: 'text',
    reason: 'text',
    at: 'text not null',
  });
  await createIndex('auditEntries', ['entityId', 'id']);
  await refuse('delete', 'auditEntries');
  await refuse('update', 'auditEntries');
}
