import { launchImageLibrary } from 'react-native-image-picker';
import { createImagePicker } from '../../../src/services/native/imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

function pickWithResponse(response) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return createImagePicker().pickImage(1600);
}

test('requests a re-encoded photo bounded in both dimensions', async () => {
  await pickWithResponse({ didCancel: true });

  expect(launchImageLibrary).toHaveBeenCalledWith({
    mediaType: 'photo',
    maxWidth: 1600,
    maxHeight: 16000,
    quality: 0.8,
    assetRepresentationMode: 'compatible',
  });
});

test.each([
  [
    { assets: [{ uri: 'file:///tmp/a%20b.jpg', width: 800, height: 600 }] },
    { status: 'picked', path: '/tmp/a b.jpg', width: 800, height: 600 },
  ],
  [{ didCancel: true }, { status: 'cancelled' }],
  [{ errorCode: 'permission' }, { status: 'denied' }],
])('maps the response %j', async (response, expected) => {
  expect(await pickWithResponse(response)).toEqual(expected);
});

test.each([
  { errorCode: 'others' },
  { assets: [] },
  { assets: [{ uri: 'file:///tmp/corrupt.jpg', width: 0, height: 0 }] },
])('rejects the response %j', async response => {
  await expect(pickWithResponse(response)).rejects.toThrow('returned no image');
});
