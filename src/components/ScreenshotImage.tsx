import ImageOff from 'lucide-react-native/icons/image-off';
import {useState} from 'react';
import styled from 'styled-components/native';

import {AppText} from './AppText';
import {Icon} from './Icon';

interface ScreenshotImageProps {
  uri: string;
  /** Shows the whole image, sharp enough to zoom, instead of cropping it to fill the parent. */
  isUncropped?: boolean;
}

/** Fills its parent with an image, or with a notice when the file cannot be loaded. */
export function ScreenshotImage({uri, isUncropped}: ScreenshotImageProps) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === failedUri) {
    return (
      <Placeholder>
        <Icon icon={ImageOff} color="secondaryText" />
        <AppText variant="caption" color="secondaryText" align="center">
          Image missing
        </AppText>
      </Placeholder>
    );
  }
  const SizedImage = isUncropped ? OversampledImage : FillImage;
  return (
    <SizedImage
      aria-label="Screenshot"
      accessibilityIgnoresInvertColors
      source={{uri}}
      resizeMode={isUncropped ? 'contain' : 'cover'}
      resizeMethod={isUncropped ? 'scale' : 'resize'}
      onError={() => setFailedUri(uri)}
    />
  );
}

const FillImage = styled.Image`
  width: 100%;
  height: 100%;
`;

/** iOS decodes an image at its layout size, so this one is laid out at twice its displayed size. */
const OversampledImage = styled.Image`
  position: absolute;
  top: -50%;
  left: -50%;
  width: 200%;
  height: 200%;
  transform: scale(0.5);
`;

const Placeholder = styled.View`
  flex: 1;
  gap: 4px;
  align-items: center;
  justify-content: center;
  background-color: ${({theme}) => theme.colors.fill};
`;
