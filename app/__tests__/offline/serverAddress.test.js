import { getServerAddress, restoreSession, setServerAddress } from '../../services/api/client';

test('a typed address is tidied and kept for the next launch', async () => {
  await setServerAddress(' hr.example.com:8443/ ');
  await restoreSession();
  expect(getServerAddress()).toBe('https://hr.example.com:8443');
});

test.each([
  'http://hr.example.com',
  'HTTP://hr.example.com',
  'ftp://hr.example.com',
  'hr example',
  'me@hr.example.com',
  '',
])('"%s" is refused, and the address in use stays', async (text) => {
  await setServerAddress('hr.example.com');
  await expect(setServerAddress(text)).rejects.toMatchObject({
    fields: { serverAddress: expect.any(String) },
  });
  expect(getServerAddress()).toBe('https://hr.example.com');
});
