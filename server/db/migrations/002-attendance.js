export async function createAttendance({ createTable, createIndex, refuse }) {
  await createTable('sites', {
    id: 'text primary key',
    name: 'text not null',
    locationId: 'text not null references locations (id)',
    qrSecret: 'text not null',
    qrVersion: 'int not null',
    active: 'int not null',
  });

  await createTable('retiredSiteCodes', {
    siteId: 'text not null references sites (id)',
    qrVersion: 'int not null',
    retiredAt: 'text not null',
  });
  await createIndex('retiredSiteCodes', ['siteId', 'qrVersion'], { unique: true });

  await createTable('faceReferences', {
    id: 'text primary key',
    employeeId: 'text not null references employees (id)',
    photoKeys: 'text not null',
    status: 'text not null',
    inForce: 'int not null',
    template: 'bytes',
    modelVersion: 'text not null',
    consentAt: 'text not null',
    reviewedBy: 'text references employees (id)',
    reason: 'text',
    createdAt: 'text not null',
  });
  await createIndex('faceReferences', ['employeeId', 'id']);
  await createIndex('faceReferences', ['status', 'id']);
  await refuse('delete', 'faceReferences');

  await createTable('galleryChanges', {
    changeNo: 'int primary key',
    employeeId: 'text not null references employees (id)',
  });

  await createTable('attendance', {
    id: 'text primary key',
    employeeId: 'text not null references employees (id)',
    date: 'text not null',
    kind: 'text not null',
    timestamp: 'text not null',
    timeZone: 'text not null',
    utcOffsetMinutes: 'int not null',
    mode: 'text not null',
    status: 'text not null',
    reasons: 'text not null',
    strike: 'int not null default 0',
    receivedAt: 'text not null',
    deviceTimestamp: 'text',
    clock: 'text',
    offlineQueued: 'int not null default 0',
    platform: 'text',
    lat: 'real',
    lng: 'real',
    accuracyM: 'real',
    distanceM: 'int',
    mocked: 'int',
    locationId: 'text references locations (id)',
    siteId: 'text references sites (id)',
    qrVersion: 'int',
    lens: 'text',
    photoKey: 'text',
    liveness: 'text',
    faceScore: 'real',
    livenessPassed: 'int',
    faceProblem: 'text',
    faceReferenceId: 'text references "faceReferences" (id)',
    modelVersion: 'text',
    enteredBy: 'text references employees (id)',
    decidedBy: 'text references employees (id)',
    decisionReason: 'text',
    originalStatus: 'text',
    originalTimestamp: 'text',
  });
  await createIndex('attendance', ['employeeId', 'date']);
  await createIndex('attendance', ['date', 'employeeId', 'kind'], {
    unique: true,
    where: "status <> 'rejected'",
  });
  await createIndex('attendance', ['employeeId'], { where: 'strike = 1' });
  await refuse('delete', 'attendance');

  await createTable('reviewItems', {
    id: 'text primary key',
    type: 'text not null',
    employeeId: 'text not null references employees (id)',
    date: 'text not null',
    recordId: 'text not null references attendance (id)',
    shownFrom: 'text',
    shownUntil: 'text',
  });
  await createIndex('reviewItems', ['employeeId', 'date']);
  await createIndex('reviewItems', ['date', 'id']);
}
