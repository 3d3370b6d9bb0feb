import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const asset = { uri: 'file:///cache/1.png', fileName: '1.png', type: 'image/png', fileSize: 2048 };

describe('capturePhoto', () => {
  it('returns the photo', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ assets: [asset] });

    expect(await imagePicker.capturePhoto()).toEqual({
      uri: 'file:///cache/1.png',
      name: '1.png',
      mimeType: 'image/png',
      sizeBytes: 2048,
    });
  });

  it('normalizes image/jpg to image/jpeg', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ assets: [{ ...asset, type: 'image/jpg' }] });

    expect(await imagePicker.capturePhoto()).toMatchObject({ mimeType: 'image/jpeg' });
  });

  it('returns null on cancellation', async () => {
    jest.mocked(launchCamera).mockResolvedValue({ didCancel: true });

    expect(await imagePicker.capturePhoto()).toBeNull();
  });

  it.each(['camera_unavailable', 'permission', 'others'] as const)(
    'rejects on errorCode %s',
    async errorCode => {
      jest.mocked(launchCamera).mockResolvedValue({ errorCode });

      await expect(imagePicker.capturePhoto()).rejects.toThrow(errorCode);
    },
  );
});

describe('pickPhotos', () => {
  it('requests a format that the server decodes', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset] });

    await imagePicker.pickPhotos(5);

    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({ assetRepresentationMode: 'compatible' }),
    );
  });

  it('returns at most maxCount photos', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [asset, asset, asset] });

    expect(await imagePicker.pickPhotos(2)).toHaveLength(2);
  });

  it('returns an empty array on cancellation', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await imagePicker.pickPhotos(5)).toEqual([]);
  });

  it('rejects an asset without a uri', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ fileName: '1.png' }] });

    await expect(imagePicker.pickPhotos(5)).rejects.toThrow('has no uri');
  });
});
