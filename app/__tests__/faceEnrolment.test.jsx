import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { files, press, drawScreen, reply, server } from './support';
import { scriptVerdict } from './support/attendance';

async function takePhoto(number) {
  await screen.findByText(`Photo ${number} of 3`);
  await press('Take photo');
}

async function takeThree() {
  scriptVerdict();
  await drawScreen('FaceEnrolment', { employee: { faceStatus: 'none' } });
  expect(screen.queryByTestId('camera')).toBeNull();
  await press('I agree, take photos');
  for (const number of [1, 2, 3]) await takePhoto(number);
}

test('after consent, three photos are sent; one that is refused is retaken alone; none stays on the phone', async () => {
  server.on('POST /face-references', reply(422, { code: 'too_dark', message: 'Too dark.', photo: 0 }));
  await takeThree();
  await press('Send for approval');
  await screen.findByText('Too dark.');

  server.on('POST /face-references', reply(201, {}));
  await press('Retake photo 1');
  await takePhoto(1);
  await press('Send for approval');
  await screen.findByText('Pending approval');
  expect(server.calls('POST /face-references').at(-1).body).toEqual({
    photoKeys: ['key-4', 'key-2', 'key-3'],
    consent: true,
    deviceId: expect.any(String),
  });

  await press('Done');
  await waitFor(() => expect([...files.keys()]).toEqual([]));
});

test('a double tap on Send uploads the photos once, and names one enrolment', async () => {
  server.on('POST /face-references', reply(201, {}));
  await takeThree();
  const send = await screen.findByRole('button', { name: 'Send for approval' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(send)));
  await screen.findByText('Pending approval');
  const sent = server.calls('POST /face-references').map(({ body }) => body.photoKeys.join());
  expect([new Set(sent).size, server.calls('POST /media').length]).toEqual([1, 3]);
});

test('when the server is down the photos are kept for another try', async () => {
  server.on('POST /face-references', reply(503, { code: 'busy', message: 'Try again shortly.' }));
  await takeThree();
  await press('Send for approval');
  await screen.findByText('Try again shortly.');

  server.on('POST /face-references', reply(201, {}));
  await press('Send for approval');
  await screen.findByText('Pending approval');
  expect(server.calls('POST /media')).toHaveLength(3);
});
