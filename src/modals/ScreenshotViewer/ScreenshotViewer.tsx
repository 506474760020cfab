import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import {useEffect, useState} from 'react';
import {BackHandler, Keyboard, StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {ThemeProvider} from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {IconButton} from '@/components/IconButton';
import {Row} from '@/components/Stack';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {darkTheme} from '@/theme/themes';

import {Overlay} from '../BottomSheet.style';
import {ZoomableImage} from './ZoomableImage';

interface ScreenshotViewerProps {
  title: string;
  uris: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Covers its parent while mounted, so it must be a direct child of `ScreenLayout`. */
export function ScreenshotViewer({
  title,
  uris,
  initialIndex,
  onClose,
}: ScreenshotViewerProps) {
  const [index, setIndex] = useState(initialIndex);
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomPadding();
  const uri = uris[index];

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  function showAdjacentImage(step: number) {
    if (uris[index + step] !== undefined) {
      setIndex(index + step);
    }
  }

  return (
    <ThemeProvider theme={darkTheme}>
      <Container
        role="dialog"
        accessibilityViewIsModal
        aria-label="Screenshot viewer"
        onAccessibilityEscape={onClose}
        style={{paddingTop, paddingBottom}}>
        <StatusBar barStyle="light-content" />
        <Header $gap={4}>
          <IconButton icon={X} label="Close screenshot" onPress={onClose} />
          <AppText role="heading" variant="headline" numberOfLines={1}>
            {title}
          </AppText>
        </Header>
        {uri && (
          <ZoomableImage key={index} uri={uri} onSwipe={showAdjacentImage} />
        )}
        {uris.length > 1 && (
          <Pagination $gap={24}>
            <IconButton
              icon={ChevronLeft}
              label="Previous screenshot"
              background="fill"
              isDisabled={index === 0}
              onPress={() => showAdjacentImage(-1)}
            />
            <AppText weight="semiBold" isTabular aria-live="polite">
              {index + 1} of {uris.length}
            </AppText>
            <IconButton
              icon={ChevronRight}
              label="Next screenshot"
              background="fill"
              isDisabled={index === uris.length - 1}
              onPress={() => showAdjacentImage(1)}
            />
          </Pagination>
        )}
      </Container>
    </ThemeProvider>
  );
}

const Container = styled(Overlay)`
  background-color: ${({theme}) => theme.colors.background};
`;

const Header = styled(Row)`
  min-height: 48px;
  padding: 0 16px 0 6px;
`;

const Pagination = styled(Row)`
  padding: 8px 0;
  justify-content: center;
`;
