import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { QueueBanner } from '../../components/QueueBanner';
import { punchQueue } from '../../services/offline/punchQueue';
import { files, network, press, drawScreen, reply, server } from '../support';
import { scriptVerdict } from '../support/attendance';

const OFFLINE = 'You are offline';

async function punchInBackground() {
  files.set('file:///cache/face.jpg', 'a face');
  await act(async () => {
    await punchQueue.unfollow(await punchQueue.save({ kind: 'in', photoUri: 'file:///cache/face.jpg' }));
    await punchQueue.flush();
  });
}

test('Android’s "no internet" is offline only if our server does not answer either', async () => {
  server.on('GET /health', reply(204));
  await drawScreen(QueueBanner);
  await act(async () => network.setInternet(false));
  expect(screen.queryByText(OFFLINE)).toBeNull();

  network.fault = 'Failed to connect to hr.example.com';
  await act(async () => network.setInternet(false));
  await screen.findByText(OFFLINE);

  // netinfo says nothing more, but the server is heard from.
  network.fault = null;
  scriptVerdict({});
  await punchInBackground();
  await screen.findByText('1 punch sent');
  expect(punchQueue.getState().reachable).toBe(true);
});

test('a late duplicate is not called a lost punch', async () => {
  scriptVerdict({ status: 'rejected', reasons: ['already_clocked_in'] });
  await drawScreen(QueueBanner);
  await punchInBackground();
  await press(/^1 punch was already recorded/);
  await press('Got it');
  expect(screen.queryByText(/punch was/)).toBeNull();
});

describe('a deactivated colleague’s unsent punch', () => {
  const KEY = 'punch:budi:1';
  const entry = {
    ...{ version: 2, id: '1', employeeId: 'budi', employeeName: 'Budi Santoso', sequence: 1, frames: [] },
    ...{ kind: 'in', date: '2027-03-01', localTime: '08:02', state: 'refused', code: 'account_inactive' },
  };
  beforeEach(() => AsyncStorage.setItem(KEY, JSON.stringify(entry)));

  test('is hidden from an employee; at Sign-in it shows the name, and cannot be removed', async () => {
    await drawScreen(QueueBanner);
    expect(screen.queryByText(/punch was/)).toBeNull();

    await act(() => punchQueue.open(null));
    await press(/^1 punch was not recorded/);
    expect(screen.getByText('Budi Santoso')).toBeOnTheScreen();
    expect(screen.queryByText('Remove from this phone')).toBeNull();
    await act(() => punchQueue.discard(entry));
    expect(await AsyncStorage.getItem(KEY)).not.toBeNull();
  });

  test('is removed by HR, signed in on that phone', async () => {
    await drawScreen(QueueBanner, { employee: { role: 'hr_admin' } });
    await press(/^1 punch was not recorded/);
    await press('Remove from this phone');
    await press('Remove');
    expect(await AsyncStorage.getItem(KEY)).toBeNull();
  });
});
