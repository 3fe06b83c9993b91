import { launchImageLibrary } from 'react-native-image-picker';
import type { ImagePicker } from '../fileTypes';
import { convertUriToPath } from './fileUri';

const MAX_HEIGHT_TO_WIDTH_RATIO = 10;

export function createImagePicker(): ImagePicker {
  return {
    async pickImage(maxWidth) {
      const response = await launchImageLibrary({
        mediaType: 'photo',
        maxWidth,
        // `maxWidth` is ignored unless `maxHeight` is set too.
        maxHeight: maxWidth * MAX_HEIGHT_TO_WIDTH_RATIO,
        // A quality below 1 forces re-encoding, which converts HEIC and drops GPS tags.
        quality: 0.8,
        assetRepresentationMode: 'compatible',
      });
      if (response.didCancel) {
        return { status: 'cancelled' };
      }
      if (response.errorCode === 'permission') {
        return { status: 'denied' };
      }
      const { uri, width, height } = response.assets?.[0] ?? {};
      if (!uri || !width || !height) {
        throw new Error(
          `launchImageLibrary returned no image: errorCode=${response.errorCode}, errorMessage=${response.errorMessage}`,
        );
      }
      return { status: 'picked', path: convertUriToPath(uri), width, height };
    },
  };
}
