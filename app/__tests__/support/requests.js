import { act, screen } from '@testing-library/react-native';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { EMPLOYEE, pickers, press, drawScreen, server } from './index';

export const page = (...items) => ({ items, next: null });

export const LEAVE = {
  id: 'r1',
  employeeId: EMPLOYEE.id,
  employeeName: EMPLOYEE.fullName,
  type: 'leave',
  leaveType: 'annual',
  startDate: '2027-03-01',
  endDate: '2027-03-02',
  days: 2,
  note: '',
  status: 'pending',
  createdAt: '2027-02-20T03:00:00.000Z',
  balanceDays: 12,
  shifts: [],
  clashing: [],
  adjoining: [],
  leaveDays: [],
};

export const sentRequests = () => server.calls('POST /requests').map(({ body }) => body);

/** The Requests tab of someone with no requests, on a server that takes whatever is sent. */
export function openRequests({ availableDays = 12, employee } = {}) {
  server.on('GET /requests', page());
  server.on('GET /requests/balance', { balanceDays: availableDays, reservedDays: 0, availableDays });
  server.on('GET /calendar', { workWeek: [1, 2, 3, 4, 5], holidays: ['2027-03-09'] });
  server.on('POST /media', { key: 'key-1' });
  server.on('POST /requests', LEAVE);
  return drawScreen('Requests', { employee });
}

export async function startRequest(type) {
  await press('New request');
  await press(new RegExp(`^${type},`));
}

/** Sets a date (`YYYY-MM-DD`) or a time (`HH:mm`) through the platform's picker. */
export async function choose(label, value) {
  await press(new RegExp(`^${label},`));
  const moment = parseISO(value.includes(':') ? `2027-03-01T${value}` : value);
  await act(async () => screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, moment));
  if (Platform.OS === 'ios') await press('Done');
}

export async function chooseDates(startDate, endDate) {
  await choose('Start date', startDate);
  await choose('End date', endDate);
}

export async function attach(
  file = { name: 'clinic.pdf', mimeType: 'application/pdf' },
  source = 'Choose a file',
) {
  pickers.offer(file);
  await press(/^Add a document|^clinic\.pdf/);
  await press(source);
}
