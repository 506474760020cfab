import type {PickedImage} from '@/models/screenshot';
import type {FileSystem} from '@/services/FileSystem';
import type {Services} from '@/services/Services';

import {queryParameters} from '../queryParameters';
import {chooseFiles, copyToCache, downloadFile} from './browserFiles';

/** Rejects when the file cannot be decoded. */
async function importImage(
  fileSystem: FileSystem,
  file: File,
): Promise<PickedImage> {
  const {width, height} = await createImageBitmap(file);
  return {
    filePath: await copyToCache(fileSystem, file),
    mimeType: file.type === 'image/png' ? 'image/png' : 'image/jpeg',
    width,
    height,
    byteCount: file.size,
  };
}

/** `?photos=denied` refuses photo access. */
export function createPreviewPickers(
  fileSystem: FileSystem,
): Pick<Services, 'imagePicker' | 'documentPicker'> {
  return {
    imagePicker: {
      async pickImages(selectionLimit) {
        if (queryParameters.get('photos') === 'denied') {
          return {status: 'denied'};
        }
        const files = await chooseFiles({
          accept: 'image/png,image/jpeg',
          multiple: selectionLimit > 1,
        });
        const images = await Promise.all(
          files
            .slice(0, selectionLimit)
            .map(file => importImage(fileSystem, file)),
        ).catch(() => null);
        if (images === null) {
          return {status: 'failed'};
        }
        return images.length > 0
          ? {status: 'picked', images}
          : {status: 'cancelled'};
      },
    },
    documentPicker: {
      async pickDocument() {
        const [file] = await chooseFiles({});
        return file
          ? {
              filePath: await copyToCache(fileSystem, file),
              fileName: file.name,
              byteCount: file.size,
            }
          : null;
      },
      async saveDocument(filePath) {
        downloadFile(fileSystem, filePath);
        return true;
      },
    },
  };
}
