import {useWatch} from 'react-hook-form';

import {useServices} from '@/services/ServicesContext';
import {getScreenshotUri} from '@/storage/screenshotFiles';

import type {LocationForm} from './locationFormSchema';

/** Returns the URIs of the form's stored screenshots, followed by those of its added images. */
export function useScreenshotUris({control}: LocationForm): string[] {
  const {fileSystem} = useServices();
  const [screenshots, addedImages] = useWatch({
    control,
    name: ['screenshots', 'addedImages'],
  });
  return [
    ...screenshots.map(screenshot => getScreenshotUri(fileSystem, screenshot)),
    ...addedImages.map(image => fileSystem.getFileUri(image.filePath)),
  ];
}
