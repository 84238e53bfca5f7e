import { api, setServerAddress, startSession, uploadFile } from '../../services/api/client';
import { fetchMediaUri } from '../../queries/media';
import { files } from '../support/fakes/files';
import { network } from '../support/fakes/network';
import { fileReply, reply, server } from '../support/fakes/server';

const TOKENS = { accessToken: 'old', refreshToken: 'refresh', employee: { id: 'sari' } };
const SICK_NOTE = { uri: 'file:///cache/note.pdf', name: 'note.pdf', type: 'application/pdf' };

/** The route finds the token expired once, then gives `answer`. */
function expireOnce(route, answer) {
  const expired = reply(401, { code: 'invalid_token', message: 'Sign in again.' });
  server.on(route, () => (server.calls(route).length === 1 ? expired : answer));
  server.on('POST /auth/refresh', { ...TOKENS, accessToken: 'new' });
}

beforeEach(async () => {
  await setServerAddress('hr.example.com');
  await startSession(TOKENS);
});

test('a photo’s 401 refreshes the token, though a phone’s Blob has no text()', async () => {
  expireOnce('GET /media/face', fileReply('picture', 'image/jpeg'));
  expect(await fetchMediaUri('face')).toBe(`data:image/jpeg;base64,${btoa('picture')}`);
  expect(server.calls('POST /auth/refresh')).toHaveLength(1);
});

test.each([
  [
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    /certificate/,
  ],
  ['Hostname hr.example.com not verified:', /certificate/],
  ['Chain validation failed', /certificate/],
  ['The certificate for this server is invalid. You might be connecting to a server that is…', /certificate/],
  ['Unable to resolve host "hr.example.com": No address associated with hostname', /Check your connection/],
])('the native reason “%s” is put into words, and a punch would wait', async (fault, words) => {
  network.fault = fault;
  await expect(api.get('/me')).rejects.toMatchObject({
    message: expect.stringMatching(words),
    isTemporary: true,
  });
  await expect(fetchMediaUri('face')).rejects.toMatchObject({ code: 'no_network' });
});

test.each([
  [413, /too large for the company’s proxy/],
  [502, /not answering/],
  [403, /login page/],
])('a proxy’s own page with status %i is named, and refuses nothing for good', async (status, words) => {
  server.on('GET /me', reply(status, '<html></html>'));
  await expect(api.get('/me')).rejects.toMatchObject({
    message: expect.stringMatching(words),
    isTemporary: true,
  });
});

describe('a 5 MB sick note', () => {
  function startUpload(bytesPerSecond) {
    jest.useFakeTimers();
    files.set(SICK_NOTE.uri, Buffer.alloc(5_000_000));
    network.bytesPerSecond = bytesPerSecond;
    const upload = {};
    uploadFile(SICK_NOTE).then(
      (key) => Object.assign(upload, { key }),
      ({ code }) => Object.assign(upload, { code }),
    );
    return upload;
  }
  afterEach(() => jest.useRealTimers());

  test('goes up at 0.5 Mbit/s, also when it must be repeated with a new token', async () => {
    expireOnce('POST /media', reply(201, { key: 'kept' }));
    const upload = startUpload(62_500);
    await jest.advanceTimersByTimeAsync(170_000);
    expect(upload).toEqual({ key: 'kept' });
  });

  test('times out 20 s after its last byte moved', async () => {
    const upload = startUpload(62_500);
    await jest.advanceTimersByTimeAsync(30_000);
    network.bytesPerSecond = 0;
    await jest.advanceTimersByTimeAsync(19_000);
    expect(upload).toEqual({});
    await jest.advanceTimersByTimeAsync(2000);
    expect(upload).toEqual({ code: 'timeout' });
  });
});
