import {type Asset, launchImageLibrary} from 'react-native-image-picker';

import {
  IMAGE_EXTENSIONS,
  type ImageMimeType,
  type PickedImage,
} from '@/models/screenshot';
import type {ImagePicker} from '@/services/ImagePicker';

import {convertUriToPath} from './fileUris';

function isImageMimeType(mimeType: string): mimeType is ImageMimeType {
  return mimeType in IMAGE_EXTENSIONS;
}

/** Returns null for an unsupported format, or a file that the picker failed to write or decode. */
function convertAsset(asset: Asset): PickedImage | null {
  const {uri, type = '', fileSize, width = 0, height = 0} = asset;
  // iOS reports the nonstandard type image/jpg.
  const mimeType = type === 'image/jpg' ? 'image/jpeg' : type;
  if (!uri || !fileSize || width <= 0 || !isImageMimeType(mimeType)) {
    return null;
  }
  const filePath = convertUriToPath(uri);
  return {filePath, mimeType, width, height, byteCount: fileSize};
}

export const imagePicker: ImagePicker = {
  async pickImages(selectionLimit) {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      // Converts HEIC to JPEG. PNG bytes stay unchanged, as the overlay reader requires.
      assetRepresentationMode: 'compatible',
    });
    if (response.didCancel) {
      return {status: 'cancelled'};
    }
    if (response.errorCode === 'permission') {
      return {status: 'denied'};
    }
    // The file chooser on Android versions without a photo picker ignores selectionLimit.
    const assets = response.assets?.slice(0, selectionLimit) ?? [];
    const images = assets.map(convertAsset);
    return images.length > 0 && images.every(image => image !== null)
      ? {status: 'picked', images}
      : {status: 'failed'};
  },
};
