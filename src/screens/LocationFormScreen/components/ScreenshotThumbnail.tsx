import X from 'lucide-react-native/icons/x';
import styled from 'styled-components/native';

import {IconCircle} from '@/components/IconCircle';
import {ScreenshotImage} from '@/components/ScreenshotImage';
import {Touchable} from '@/components/Touchable';
import {MIN_TOUCH_SIZE, RADII} from '@/theme/metrics';
import {darkTheme} from '@/theme/themes';

interface ScreenshotThumbnailProps {
  uri: string;
  index: number;
  onOpen: (index: number) => void;
  onRemove: (index: number) => void;
}

export function ScreenshotThumbnail({
  uri,
  index,
  onOpen,
  onRemove,
}: ScreenshotThumbnailProps) {
  return (
    <Cell>
      <Frame
        aria-label={`Open screenshot ${index + 1}`}
        onPress={() => onOpen(index)}>
        <ScreenshotImage uri={uri} />
      </Frame>
      <RemoveButton
        aria-label={`Remove screenshot ${index + 1}`}
        onPress={() => onRemove(index)}>
        <IconCircle icon={X} solidColor={darkTheme.colors.surface} size={26} />
      </RemoveButton>
    </Cell>
  );
}

const Cell = styled.View`
  width: 33.33%;
  padding: 4px;
`;

const Frame = styled(Touchable)`
  height: 84px;
  overflow: hidden;
  border-radius: ${RADII.field}px;
  background-color: ${({theme}) => theme.colors.fill};
`;

const RemoveButton = styled(Touchable)`
  position: absolute;
  top: 0;
  right: 0;
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
`;
