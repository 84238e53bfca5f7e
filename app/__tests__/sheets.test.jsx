import { act, fireEvent, screen } from '@testing-library/react-native';
import { toMonth } from '../utils/dates';
import { files, network, pickers, press, drawScreen, reply, server, type } from './support';

const CLEAN = {
  rows: 2,
  created: 2,
  updated: 0,
  unchanged: 0,
  errors: [],
  errorCount: 0,
  warnings: [],
  warningCount: 0,
};
const SARI = { row: 2, action: 'created', employeeNo: '00417', fullName: '=1+1 <b>' };
const STAFF = {
  ...CLEAN,
  changes: [],
  columns: [{ letter: 'D', name: 'Bagian', role: 'ignore' }],
  sample: [SARI],
};
const PAYROLL = {
  ...CLEAN,
  currency: 'USD',
  totals: { earnings: 1500.3, deductions: 99.95, net: 1400.35 },
  sample: [{ ...SARI, net: 1400.35 }],
  columns: [
    { letter: 'B', name: 'Union', role: 'earning', example: '5', total: 10 },
    { letter: 'C', name: 'Tax', role: 'deduction', example: '9', total: 99.95 },
  ],
};
const errors = (...messages) => ({
  errors: messages.map((message) => ({ message })),
  errorCount: messages.length,
});

const open = (name) => drawScreen(name, { employee: { role: 'hr_admin' } });
const applied = (route) => server.calls(route).filter(({ params }) => !params.dryRun);
const fieldsOf = ({ body }) =>
  Object.fromEntries(
    body
      .getParts()
      .filter((part) => !part.uri)
      .map((part) => [part.fieldName, part.string]),
  );
const button = (name) => screen.findByRole('button', { name });

async function choose(file) {
  pickers.offer({ name: 'sheet.csv', mimeType: 'text/csv', ...file });
  await press(/^Choose the /);
}

describe('Import staff', () => {
  const ROUTE = 'POST /employees/import';

  test('previews first, imports when asked, and removes its copy of the file', async () => {
    server.on(ROUTE, STAFF);
    await open('StaffImport');
    await choose();
    await screen.findByText('=1+1 <b>');
    expect(applied(ROUTE)).toHaveLength(0);

    await press('Import 2 employees');
    await screen.findByText('2 new, 0 changed.');
    expect(applied(ROUTE)).toHaveLength(1);
    expect(files.has('file:///cache/picked/sheet.csv')).toBe(false);
  });

  test('lists the errors and will not import', async () => {
    server.on(ROUTE, { ...STAFF, ...errors(...[1, 2, 3, 4, 5, 6, 7].map((row) => `Row ${row}: Bad.`)) });
    await open('StaffImport');
    await choose();
    expect(await button('7 errors to mend first')).toBeDisabled();
    await press('Show 2 more');
    expect(screen.getByText('Row 7: Bad.')).toBeVisible();
  });

  test('asks which worksheet, and imports that one', async () => {
    const ask = reply(422, { code: 'choose_worksheet', message: 'Choose.', worksheets: ['Old', 'New'] });
    server.on(ROUTE, (call) => (fieldsOf(call).worksheet ? STAFF : ask));
    await open('StaffImport');
    await choose();
    await press('Worksheet, Choose');
    await press('New');
    await press('Import 2 employees');
    await screen.findByText('Staff imported');
    expect(applied(ROUTE).map(fieldsOf)).toEqual([{ worksheet: 'New' }]);
  });

  test('sends the column, the encoding and the confirmation that HR chose', async () => {
    const doubting = { ...STAFF, encoding: 'windows-1252', confirmation: 'abc', doubtCount: 1 };
    server.on(ROUTE, (call) => ({ ...doubting, ...(!fieldsOf(call).confirm && errors('Row 2: Hidden.')) }));
    await open('StaffImport');
    await choose();
    await press(/^Encoding.*Western European/);
    await press(/^Central European/);
    await press(/^Bagian, Ignored/);
    await press('Department');
    expect(await button('1 error to mend first')).toBeDisabled();
    await act(async () => fireEvent(screen.getByLabelText(/^I have checked it/), 'valueChange', true));
    await press('Import 2 employees');
    await screen.findByText('Staff imported');
    expect(applied(ROUTE).map(fieldsOf)).toEqual([
      { encoding: 'windows-1250', department: '$D', confirm: 'abc' },
    ]);
  });

  test('a repeat after a lost reply says that the rows are saved', async () => {
    server.on(ROUTE, ({ params }) => (params.dryRun ? STAFF : { ...STAFF, created: 0, unchanged: 2 }));
    await open('StaffImport');
    await choose();
    await press('Import 2 employees');
    await screen.findByText(/^All 2 rows had been saved already/);
  });

  test('keeps the file when the network fails', async () => {
    server.on(ROUTE, STAFF);
    await open('StaffImport');
    network.online = false;
    await choose();
    await button(/Check again/);
    network.online = true;
    await press(/Check again/);
    await button('Import 2 employees');
    server.on(ROUTE, reply(507, { code: 'disk_full', message: 'The disk is full.' }));
    await press('Import 2 employees');
    await screen.findByText('The disk is full.');
    expect(await button('Import 2 employees')).toBeEnabled();
  });

  test('refuses a file over 10 MB without sending it', async () => {
    await open('StaffImport');
    await choose({ size: 11 * 1024 * 1024 });
    await screen.findByText('A file can be at most 10 MB.');
    expect(server.calls(ROUTE)).toHaveLength(0);
  });
});

describe('Publish slips', () => {
  const ROUTE = 'POST /slips/import';

  test('waits for the currency, then publishes with the marks that were previewed', async () => {
    server.on(ROUTE, PAYROLL);
    await open('PublishSlips');
    await choose();
    await screen.findByText(/Fill in the period and currency/);
    await type('Currency', 'usd');
    await screen.findByText('USD 1,400.35');
    await press(/^Union, Earning/);
    await press(/^Deduction, /);
    await press('Publish 2 slips');
    await press('Publish');
    await screen.findByText('Slips published');

    const [previewed, published] = server.calls(ROUTE).slice(-2).map(fieldsOf);
    expect(published).toEqual(previewed);
    expect(published).toMatchObject({ type: 'pay', period: toMonth(), currency: 'USD', deductions: '$B' });
  });

  test('offers the choices that settle an error', async () => {
    const unsettled = { ...PAYROLL, updated: 1, needsDecimalMark: true, ...errors('Row 2: Two ways.') };
    server.on(ROUTE, (call) => {
      const { decimalMark, replace } = fieldsOf(call);
      return decimalMark === ',' && replace === 'true' ? { ...PAYROLL, updated: 1 } : unsettled;
    });
    await open('PublishSlips');
    await type('Currency', 'USD');
    await choose();
    await press('Comma: 1.234,50', 'tab');
    await act(async () => fireEvent(screen.getByLabelText('Replace slips that differ'), 'valueChange', true));
    expect(await button('Publish 3 slips')).toBeEnabled();
  });

  test('starts with the last currency, and waits until the proposed marks are accepted', async () => {
    server.on('GET /slips', { items: [{ currency: 'USD' }], next: null });
    const columns = PAYROLL.columns.map((column) => ({ ...column, isProposal: true }));
    server.on(ROUTE, (call) =>
      fieldsOf(call).earnings ? PAYROLL : { ...PAYROLL, columns, ...errors('Row 1: Mark.') },
    );
    await open('PublishSlips');
    await choose();
    await press('These marks are right');
    expect(await button('Publish 2 slips')).toBeEnabled();
    expect(fieldsOf(server.calls(ROUTE).at(-1))).toMatchObject({
      currency: 'USD',
      earnings: '$B',
      deductions: '$C',
    });
  });

  test('withdraws the chosen period', async () => {
    server.on('POST /slips/withdrawals', { withdrawn: 300 });
    await open('PublishSlips');
    await press(/^Withdraw all pay slips for /);
    await type('Reason', 'Wrong sheet');
    await press('Withdraw');
    await screen.findByText('300 slips withdrawn');
    expect(server.calls('POST /slips/withdrawals')[0].body).toEqual({
      type: 'pay',
      period: toMonth(),
      reason: 'Wrong sheet',
    });
  });

  test('leads to one employee’s slips', async () => {
    const navigation = await open('PublishSlips');
    server.on('GET /employees', { items: [{ id: 'b', fullName: 'Budi Santoso' }], next: null });
    await press(/^One employee’s slips/);
    await screen.findByText('Budi Santoso');
    expect(navigation.getCurrentRoute().name).toBe('EmployeeSlips');
  });
});
