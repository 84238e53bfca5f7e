import { act, screen } from '@testing-library/react-native';
import { fileReply, handedOver, press, drawScreen, server, type } from './support';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a site’s sheet is printed or shared, under a name that is safe for a file', async () => {
  server.on('GET /sites/site-1/qr', {
    id: 'site-1',
    name: '../Gate <b>/2',
    locationName: 'Depot',
    qrVersion: 3,
    active: true,
    payload: 'code',
  });
  server.on('GET /sites/site-1/sheet', fileReply('%PDF sheet'));
  await drawScreen('SiteDetail', { employee: { role: 'hr_admin' }, params: { id: 'site-1' } });

  await press('Print the sheet');
  await press('Save or share as PDF');
  const sheet = {
    uri: expect.stringMatching(/shared-files\/[\w-]+\/Site code v3 Gate b 2\.pdf$/),
    contents: '%PDF sheet',
  };
  expect(handedOver).toMatchObject({ printed: [sheet], shared: [sheet] });
});

test('the directory asks the server once typing pauses', async () => {
  server.on('GET /employees', { items: [], next: null });
  await drawScreen('Directory');
  for (const text of ['f', 'fi', 'fin']) await type('Search by name or department', text);
  await act(() => jest.advanceTimersByTimeAsync(1_000));

  await screen.findByText('Nobody found');
  expect(server.calls('GET /employees').map(({ params }) => params.q)).toEqual([undefined, 'fin']);
});
