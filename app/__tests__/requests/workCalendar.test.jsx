import { act, fireEvent, screen } from '@testing-library/react-native';
import { press, drawScreen, server, type } from '../support';
import { choose, page } from '../support/requests';

beforeEach(async () => {
  let calendar = { workWeek: [1], holidays: [] };
  let holidays = [];
  server.on('GET /calendar', () => calendar);
  server.on('PATCH /calendar', ({ body }) => (calendar = { ...calendar, ...body }));
  server.on('GET /holidays', ({ params }) =>
    page(...holidays.filter(({ date }) => date.startsWith(params.year))),
  );
  server.on('POST /holidays', ({ body }) => (holidays = [{ id: 'h1', ...body }])[0]);
  server.on('PATCH /holidays/h1', () => (holidays = []));
  await drawScreen('WorkCalendar', { employee: { role: 'hr_admin' } });
});

const setDay = (name, works) => act(async () => fireEvent(screen.getByLabelText(name), 'valueChange', works));

test('the working week needs a day, and shows what was saved', async () => {
  await press('Working week, Mon');
  await setDay('Monday', false);
  await press('Save');
  expect(await screen.findByText('Choose at least one working day')).toBeOnTheScreen();
  await setDay('Saturday', true);
  await press('Save');
  expect(await screen.findByRole('button', { name: 'Working week, Sat' })).toBeOnTheScreen();
});

test('a new holiday is shown in its own year, and can be removed', async () => {
  await press('Add holiday');
  await choose('Date', '2090-01-01');
  await type('Name', 'New Year');
  await press('Save');
  await press('Remove New Year');
  await press('Remove holiday');
  expect(await screen.findByText('No holidays in 2090')).toBeOnTheScreen();
});
