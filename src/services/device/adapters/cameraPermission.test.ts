import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { createCameraPermission } from './cameraPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

it.each([
  ['ios', 'ios.permission.CAMERA'],
  ['android', 'android.permission.CAMERA'],
] as const)('requests the camera permission of %s', async (platform, expectedPermission) => {
  const replacedPlatform = jest.replaceProperty(Platform, 'OS', platform);

  await createCameraPermission().requestAccess();
  replacedPlatform.restore();

  expect(request).toHaveBeenLastCalledWith(expectedPermission);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('maps the check result %s to %s', async (result, expectedStatus) => {
  jest.mocked(check).mockResolvedValue(result);

  expect(await createCameraPermission().checkStatus()).toBe(expectedStatus);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
] as const)('maps the request result %s to %s', async (result, expectedStatus) => {
  jest.mocked(request).mockResolvedValue(result);

  expect(await createCameraPermission().requestAccess()).toBe(expectedStatus);
});

it("opens the app's page in Settings", async () => {
  await createCameraPermission().openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});

describe('after a blocked request that check does not report', () => {
  async function createBlockedPermission() {
    jest.mocked(request).mockResolvedValue('blocked');
    jest.mocked(check).mockResolvedValue('denied');
    const cameraPermission = createCameraPermission();
    await cameraPermission.requestAccess();
    return cameraPermission;
  }

  it('stays denied', async () => {
    const cameraPermission = await createBlockedPermission();

    expect(await cameraPermission.checkStatus()).toBe('denied');
  });

  it('reports a later grant', async () => {
    const cameraPermission = await createBlockedPermission();

    jest.mocked(check).mockResolvedValue('granted');

    expect(await cameraPermission.checkStatus()).toBe('granted');
  });

  it('is requestable after Settings was opened', async () => {
    const cameraPermission = await createBlockedPermission();

    await cameraPermission.openSettings();

    expect(await cameraPermission.checkStatus()).toBe('requestable');
  });
});
