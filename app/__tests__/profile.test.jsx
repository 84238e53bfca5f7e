import { act, screen } from '@testing-library/react-native';
import { store } from '../redux/store';
import { punchQueue } from '../services/offline/punchQueue';
import { EMPLOYEE, files, network, press, drawScreen, reply, server, type } from './support';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('signing out warns of unsent punches, and keeps them', async () => {
  await drawScreen('Profile');
  files.set('file:///cache/selfie.jpg', 'selfie');
  await act(async () => {
    network.setOnline(false);
    await punchQueue.save({ kind: 'in', position: null, photoUri: 'file:///cache/selfie.jpg' });
  });

  await press('Sign out');
  await screen.findByText(/^1 punch has not been sent/);
  await press('Cancel');
  expect(store.getState().session.employee).not.toBeNull();

  await press('Sign out');
  await press('Sign out anyway');
  expect(store.getState().session.employee).toBeNull();
  expect([...files.values()]).toEqual(['selfie']);
});

test.each([
  [{ faceStatus: 'none' }, /Not enrolled, Enrol your face/],
  [{ faceStatus: 'pending', facePending: true }, /Pending approval, HR has your photos/],
  [{ faceStatus: 'approved', facePending: true }, /Approved, Your new photos are pending approval/],
  [{ faceStatus: 'rejected', faceRejectionReason: 'Too dark' }, /Rejected, .*Too dark/],
])('the face enrolment of %j is described', async (employee, name) => {
  await drawScreen('Profile', { employee });
  expect(await screen.findByRole('button', { name })).toBeVisible();
});

test('operational staff are not offered a face enrolment', async () => {
  await drawScreen('Profile', { employee: { workMode: 'operational' } });
  await screen.findByText('12 days');
  expect(screen.queryByText('Face enrolment')).toBeNull();
});

test('the current password is asked for as soon as the server wants it', async () => {
  const message = 'This password is not right.';
  server.on('PUT /me/password', ({ body }) =>
    body.currentPassword
      ? EMPLOYEE
      : reply(401, { code: 'wrong_password', message, fields: { currentPassword: message } }),
  );
  await drawScreen('ChangePassword', { employee: { needsCurrentPassword: false } });
  expect(screen.queryByLabelText('Current password')).toBeNull();

  await type('New password', 'a new password');
  await press('Save password');
  await type('Current password', 'the old password');
  await press('Save password');
  await screen.findByText('Password saved');
  expect(server.calls('PUT /me/password').at(-1).body).toEqual({
    currentPassword: 'the old password',
    password: 'a new password',
  });
});
