import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { listDrafts, openDraft, saveDraft } from '../../services/drafts/requestDrafts';
import version1 from '../fixtures/requestDraft.v1.json';
import { EMPLOYEE, files, press, reply, server, type } from '../support';
import { attach, chooseDates, openRequests, sentRequests, startRequest } from '../support/requests';

const DRAFT_ROW = 'Sick, 1 Mar – 3 Mar 2027, Draft';
const EMPTY = 'No requests yet, tap New request';

async function installVersion1() {
  for (const [key, draft] of Object.entries(version1.storage))
    await AsyncStorage.setItem(key, JSON.stringify(draft));
  Object.entries(version1.files).forEach(([uri, contents]) => files.set(uri, contents));
}

test('a saved draft keeps its document out of the cache, in the version 1 format', async () => {
  await openRequests();
  await startRequest('Sick');
  await chooseDates('2027-03-01', '2027-03-03');
  await type('Note', 'Flu');
  await attach();
  await press('Save draft');
  expect(await screen.findByRole('button', { name: DRAFT_ROW })).toBeOnTheScreen();

  const [draft] = await listDrafts(EMPLOYEE.id);
  const [expected] = Object.values(version1.storage);
  const { storedAs } = draft.attachment;
  expect(draft).toEqual({
    ...expected,
    id: expect.any(String),
    savedAt: expect.any(Number),
    attachment: { ...expected.attachment, storedAs },
  });
  expect([...files]).toEqual([[`file:///documents/request-drafts/${storedAs}`, 'contents of clinic.pdf']]);
  expect(sentRequests()).toEqual([]);
});

test('a version 1 draft opens, is submitted with its document, and is then gone', async () => {
  await installVersion1();
  await openRequests();
  await press(DRAFT_ROW);
  expect(await screen.findByText('clinic.pdf')).toBeOnTheScreen();
  await press('Submit');
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
  expect(sentRequests()).toEqual([
    { type: 'sick', startDate: '2027-03-01', endDate: '2027-03-03', note: 'Flu', attachmentKey: 'key-1' },
  ]);
  expect(files.size).toBe(0);
});

test('discarding asks first, then removes the draft and its document', async () => {
  await installVersion1();
  await openRequests();
  await press(DRAFT_ROW);
  await press('Discard draft');
  await press('Keep draft');
  expect(await listDrafts(EMPLOYEE.id)).toHaveLength(1);
  await press('Discard draft');
  await press('Discard');
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
  expect(files.size).toBe(0);
});

test('another employee on the same phone sees no drafts', async () => {
  await installVersion1();
  await openRequests({ employee: { id: 'employee-10' } });
  expect(await screen.findByText(EMPTY)).toBeOnTheScreen();
  expect(await openDraft('employee-10', 'd1')).toBeNull();
});

test('a draft whose document was lost says so and keeps the rest', async () => {
  await installVersion1();
  files.clear();
  await openRequests();
  await press(DRAFT_ROW);
  expect(await screen.findByText(/no longer on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Flu');
});

test('a failed save leaves the form open and the earlier draft whole; a second try replaces it', async () => {
  await installVersion1();
  const navigation = await openRequests();
  await press(DRAFT_ROW);
  await attach({ name: 'second.pdf', mimeType: 'application/pdf' });
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await press('Save draft');
  expect(await screen.findByText(/The draft was not saved/)).toBeOnTheScreen();
  expect(files.get((await openDraft(EMPLOYEE.id, 'd1')).file.uri)).toBe('%PDF');

  await press('Save draft');
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Requests'));
  expect([...files.values()]).toEqual(['contents of second.pdf']);
});

test('entries that are damaged or from a later release are passed over and kept', async () => {
  const foreign = { 'request-draft/employee-1/a': '{"vers', 'request-draft/employee-1/b': '{"version":2}' };
  await AsyncStorage.multiSet(Object.entries(foreign));
  await saveDraft(EMPLOYEE.id, { type: 'leave', fields: {} });
  expect((await listDrafts(EMPLOYEE.id)).map((draft) => draft.type)).toEqual(['leave']);
  expect(await AsyncStorage.multiGet(Object.keys(foreign))).toEqual(Object.entries(foreign));
});

test('a draft whose reply was lost is not stopped by the days that it reserves itself', async () => {
  const fields = { leaveType: 'annual', startDate: '2027-03-01', endDate: '2027-03-02', note: '' };
  await saveDraft(EMPLOYEE.id, { type: 'leave', fields });
  await openRequests({ availableDays: 0 });
  server.on('POST /requests', reply(409, { code: 'already_submitted', message: 'Already sent' }));
  await press(/Draft$/);
  await screen.findByText('2 days short');
  await press('Submit');
  await waitFor(async () => expect(await listDrafts(EMPLOYEE.id)).toEqual([]));
});
