import { readDeviceId } from '../../services/device/deviceId';
import { tokenStore } from '../../services/device/tokenStore';
import { secureStore } from '../support/fakes/secureStore';

afterEach(() => jest.restoreAllMocks());

test('two first readers get one id, kept for this device only, and sign-out leaves it', async () => {
  const setItem = jest.spyOn(secureStore, 'setItemAsync');
  const [first, second] = await Promise.all([readDeviceId(), readDeviceId()]);
  await tokenStore.clear();
  expect([second, await readDeviceId()]).toEqual([first, first]);
  expect(setItem.mock.calls).toEqual([
    ['device-id', first, { keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }],
  ]);
});

test('a secure store that fails once gives no id, and does not cost the phone its own', async () => {
  const id = await readDeviceId();
  jest.spyOn(secureStore, 'getItemAsync').mockRejectedValueOnce(new Error('The keystore is busy'));
  expect([await readDeviceId(), await readDeviceId()]).toEqual([null, id]);
});
