export async function keepFingerprints({ createTable, createIndex }) {
  await createTable('captureFingerprints', {
    punchId: 'text primary key references attendance (id)',
    employeeId: 'text not null references employees (id)',
    serial: 'int not null',
    modelVersion: 'text not null',
    fingerprint: 'bytes not null',
  });
  await createIndex('captureFingerprints', ['employeeId', 'serial'], { unique: true });
}
