import {useState} from 'react';

import {Column} from '@/components/Stack';
import {ZoomableImage} from '@/modals/ScreenshotViewer/ZoomableImage';
import type {PickedImage} from '@/models/screenshot';
import {useServices} from '@/services/ServicesContext';

import * as S from '../GalleryScreen.style';

const SCREENSHOT_ASPECT_RATIO = 16 / 9;

/** When the keyboard leaves little height, it crops the image rather than shrink its text. */
export function ImageViewport({image}: {image: PickedImage}) {
  const {fileSystem} = useServices();
  const [width, setWidth] = useState(0);
  return (
    <S.ImageArea onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Column $fill style={{minHeight: width / SCREENSHOT_ASPECT_RATIO}}>
        <ZoomableImage uri={fileSystem.getFileUri(image.filePath)} />
      </Column>
    </S.ImageArea>
  );
}
