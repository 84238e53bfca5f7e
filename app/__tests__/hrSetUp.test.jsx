import { act, fireEvent, screen } from '@testing-library/react-native';
import { EMPLOYEE, location, press, drawScreen, reply, server, type } from './support';
import { OFFICE } from './support/attendance';
import { page } from './support/requests';

const HR = { id: 'hr-1', role: 'hr_admin' };
const BUDI = { id: 'budi', fullName: 'Budi Santoso', employeeNo: '00100', active: true };

beforeEach(() => server.on('GET /locations', page({ ...OFFICE, active: true })));

test('a new employee gets a supervisor found by search, and then a code', async () => {
  server.on('GET /employees', ({ params }) => (params.q === 'bud' ? page(BUDI) : page()));
  server.on('POST /employees', ({ body }) => reply(201, { ...body, id: 'new' }));
  server.on('POST /employees/new/sign-in-code', reply(201, { code: 'ABCD-EFGH' }));
  await drawScreen('EditEmployee', { employee: HR });
  await press('Save');
  await screen.findByText('Enter the full name');

  await type('Full name', 'Sari Wulandari');
  await type('Employee number', '00417');
  await type('Company email', 'sari@example.com');
  await type('Leave balance in days', '12,5');
  await press('Supervisor, None');
  await type('Search by name or department', 'bud');
  await press('Budi Santoso, 00100');
  await press('Save');
  await press('Get a sign-in code');

  expect(await screen.findByText('ABCD-EFGH')).toBeOnTheScreen();
  expect(server.calls('POST /employees')[0].body).toMatchObject({
    employeeNo: '00417',
    supervisorId: 'budi',
    leaveBalanceDays: 12.5,
  });
});

test('deactivating asks first, and sends only what changed', async () => {
  server.on('GET /employees/employee-1', EMPLOYEE);
  server.on('PATCH /employees/employee-1', EMPLOYEE);
  await drawScreen('EditEmployee', { employee: HR, params: { id: 'employee-1' } });
  await type('Reason for this change (optional)', 'Left the company');
  await act(async () => fireEvent(screen.getByLabelText('Active'), 'valueChange', false));
  await press('Save');
  expect(server.calls('PATCH /employees/employee-1')).toEqual([]);
  await press('Deactivate');
  expect(server.calls('PATCH /employees/employee-1').map(({ body }) => body)).toEqual([
    { active: false, reason: 'Left the company' },
  ]);
});

test('a location takes my position, warns when it is rough, and keeps its radius within limits', async () => {
  location.moveTo({ accuracy: 900 });
  server.on('POST /locations', ({ body }) => reply(201, body));
  await drawScreen('EditLocation', { employee: HR });
  await type('Name', 'Depot');
  await press('Use my position');
  await screen.findByText(/only accurate to ±900 m/);
  expect(location.watcherCount()).toBe(0);

  await type('Radius in metres', '49');
  await press('Save');
  await screen.findByText('Enter a whole number of metres from 50 to 500');
  await type('Radius in metres', '50');
  await press('Save');
  expect(server.calls('POST /locations').map(({ body }) => body)).toMatchObject([
    { name: 'Depot', latitude: -6.2, longitude: 106.8, radiusM: 50 },
  ]);
});

test('a look-alike needs a second yes, and a rejection needs a reason', async () => {
  const reference = {
    id: 'face-1',
    employeeName: 'Sari',
    employeeNo: '00417',
    createdAt: '2027-03-01T01:00:00.000Z',
    photoKeys: [],
    lookAlike: BUDI,
  };
  server.on('GET /face-references', page(reference));
  server.on('PATCH /face-references/face-1', {});
  await drawScreen('FaceApproval', { employee: HR });
  await press('Approve');
  await press('Cancel');
  await press('Reject');
  await press('Reject photos');
  await screen.findByText('Give a reason');
  await type('Reason', 'This is Budi');
  await press('Reject photos');
  expect(server.calls('PATCH /face-references/face-1').map(({ body }) => body)).toEqual([
    { status: 'rejected', reason: 'This is Budi' },
  ]);
});

test('demoting a supervisor names their reports first', async () => {
  server.on('GET /employees/employee-1', { ...EMPLOYEE, role: 'supervisor', reportCount: 3 });
  await drawScreen('EditEmployee', { employee: HR, params: { id: 'employee-1' } });
  await press(/^Role,/);
  await press(/^Employee, Their own/);
  await press('Save');
  expect(await screen.findByText(/^3 people report to them/)).toBeOnTheScreen();
  expect(server.calls('PATCH /employees/employee-1')).toEqual([]);
});

test('another administrator’s record says where their code comes from, and offers none', async () => {
  server.on('GET /employees/employee-1', { ...EMPLOYEE, role: 'hr_admin' });
  await drawScreen('EditEmployee', { employee: HR, params: { id: 'employee-1' } });
  await screen.findByText(/hris admin/);
  expect(screen.queryByRole('button', { name: /^Get a sign-in code/ })).toBeNull();
});

test('saving a phone number leaves the emergency contact alone', async () => {
  server.on('PATCH /me', EMPLOYEE);
  await drawScreen('EditContact');
  await type('Phone', '0812 555');
  await press('Save');
  expect(server.calls('PATCH /me').map(({ body }) => body)).toEqual([{ phone: '0812 555' }]);
});
