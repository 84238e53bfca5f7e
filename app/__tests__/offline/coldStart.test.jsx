import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { scriptFrames } from '../support/attendance';
import { files } from '../support/fakes/files';
import { network } from '../support/fakes/network';
import { secrets } from '../support/fakes/secureStore';
import { server } from '../support/fakes/server';

const employee = {
  id: 'sari',
  employeeNo: '00417',
  fullName: 'Sari Wulandari',
  workMode: 'head_office',
  role: 'employee',
  faceStatus: 'approved',
};
const location = { id: 'office', name: 'Head Office', latitude: -6.2, longitude: 106.8, radiusM: 100 };
const lastSeen = { date: '2020-01-06', utcOffsetMinutes: 420, blocked: true, location, day: null };

/** What an earlier launch, on an earlier day, left on the phone. */
async function leaveEarlierLaunch() {
  secrets.set('session', JSON.stringify({ accessToken: 'a', refreshToken: 'r', employeeId: employee.id }));
  await AsyncStorage.multiSet([
    ['server-address', 'https://hr.example.com'],
    ['persist:session', JSON.stringify({ employee: JSON.stringify(employee) })],
    ['today', JSON.stringify({ ...lastSeen, employeeId: employee.id, covers: [] })],
  ]);
}

const queuedFrames = () => [...files.keys()].filter((uri) => uri.startsWith('file:///documents/'));

test('a cold start in airplane mode reaches Home, clocks in, and sends on reconnection', async () => {
  await leaveEarlierLaunch();
  network.setOnline(false);
  // Loaded only now, because the app reads the phone's storage as it loads.
  const { App } = require('../../App');
  const { press } = require('../support');
  render(<App />);

  await screen.findByText('Sari Wulandari');
  await screen.findByText('You are offline');
  await press('Clock in');
  await screen.findByText('Inside');
  await press('Continue');
  await screen.findByText('Will send when online', {}, { timeout: 60_000 });
  await press('Done');
  await screen.findByText(/^Clocked in at \d\d:\d\d$/);
  await screen.findByText('1 punch saved on this phone');
  expect([...files.keys()]).toEqual(queuedFrames());
  const pictureCount = queuedFrames().length;

  scriptFrames();
  server.on('POST /attendance', ({ body }) => ({
    ...body,
    status: 'accepted',
    date: '2020-01-07',
    localTime: '08:02',
  }));
  await act(async () => network.setOnline(true));
  await screen.findByText('1 punch sent');

  expect(server.calls('POST /attendance').map(({ body }) => body)).toMatchObject([
    {
      kind: 'in',
      offlineQueued: true,
      lat: -6.2,
      photoKey: 'key-1',
      liveness: { frameKeys: Array(pictureCount - 1).fill(expect.any(String)) },
    },
  ]);
  await waitFor(() => expect(queuedFrames()).toEqual([]));
});
