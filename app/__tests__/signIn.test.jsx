import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { App } from '../App';
import { signOut } from '../services/api/client';
import { camera, EMPLOYEE, network, press, reply, server, type } from './support';
import { scriptToday } from './support/attendance';
import { secrets } from './support/fakes/secureStore';

const INACTIVE = reply(403, { code: 'account_inactive', message: 'Account not active, contact HR' });
const sessionOf = (employee) => ({ accessToken: 'secret-access', refreshToken: 'secret-refresh', employee });

async function connect() {
  server.on('GET /auth/options', { mailedCodes: true });
  render(<App />);
  await type('Server address', 'hr.example.com');
  await press('Connect');
}

async function signInWithPassword() {
  await type('Company email', ' Sari@Example.com ');
  await type('Password', 'correct horse');
  await press('Sign in');
}

// The tab bar animates on timers of its own.
jest.useFakeTimers();
beforeEach(signOut);

test('the server address must be https and must answer', async () => {
  render(<App />);
  await type('Server address', 'http://hr.example.com');
  await press('Connect');
  await screen.findByText(/must start with https/);

  await act(async () => network.setOnline(false));
  await type('Server address', 'hr.example.com');
  await press('Connect');
  await screen.findByText(/check the address with HR/);
  expect(screen.queryByLabelText('Password')).toBeNull();
});

test('the address is scanned from a code strip, and shown before it is used', async () => {
  const scan = (data) => act(async () => camera.props.onBarcodeScanned({ data }));
  server.on('GET /auth/options', { mailedCodes: false });
  render(<App />);
  await press('Scan the code');
  await screen.findByTestId('camera');
  await scan('http://hr.example.com');
  await screen.findByText(/holds no server address/);
  await scan('https://hr.example.com:8443');
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue('https://hr.example.com:8443');
  expect(server.calls('GET /auth/options')).toEqual([]);
  await press('Connect');
  expect(await screen.findByRole('button', { name: 'hr.example.com:8443 · Change' })).toBeOnTheScreen();
});

test('a password opens Home, with the tokens in the secure store alone, and a relaunch needs no network', async () => {
  scriptToday();
  server.on('POST /auth/login', sessionOf(EMPLOYEE));
  await connect();
  await signInWithPassword();
  await screen.findByText('Not clocked in');

  expect(server.calls('POST /auth/login')[0].body).toEqual({
    email: 'sari@example.com',
    password: 'correct horse',
  });
  expect([...secrets.values()].join()).toContain('secret-refresh');
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    'secret-',
  );

  screen.unmount();
  network.setOnline(false);
  render(<App />);
  expect(await screen.findByText('Sari Wulandari')).toBeOnTheScreen();
});

test('an inactive account is told to contact HR, and the email stays', async () => {
  server.on('POST /auth/login', INACTIVE);
  await connect();
  await signInWithPassword();
  await screen.findByText('Account not active, contact HR');
  expect(screen.getByLabelText('Company email')).toHaveDisplayValue(' Sari@Example.com ');
});

test('an account deactivated in mid-session returns to Sign-in with the reason', async () => {
  server.on('POST /auth/login', sessionOf(EMPLOYEE));
  server.on('GET /me', INACTIVE);
  await connect();
  await signInWithPassword();
  await screen.findByText('Account not active, contact HR');
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('');
  expect(secrets.size).toBe(0);
});

test('a first sign-in by mailed code offers a password, then enrolment, and both can be put off', async () => {
  const newcomer = { ...EMPLOYEE, hasPassword: false, needsCurrentPassword: false, faceStatus: 'none' };
  scriptToday();
  server.on('POST /auth/otp/request', reply(204));
  server.on('POST /auth/otp/verify', sessionOf(newcomer));
  await connect();
  await press('Use a one-time code');
  await press('Email me a code');
  await screen.findByText('Enter the email address');
  await type('Company email', 'sari@example.com');
  await press('Email me a code');
  await screen.findByText(/Code sent to sari@example.com/);
  await type('One-time code', '123456');
  await press('Sign in');

  await screen.findByLabelText('New password');
  await press('Not now');
  await screen.findByText('Clock in with your face');
  await press('Not now');
  expect(await screen.findByRole('button', { name: 'Enrol your face' })).toBeEnabled();
  expect(server.calls('POST /auth/otp/request')).toHaveLength(1);
});
