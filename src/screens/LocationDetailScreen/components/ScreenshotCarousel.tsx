import {useState} from 'react';
import {ScrollView} from 'react-native';
import styled, {ThemeProvider} from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {ScreenshotImage} from '@/components/ScreenshotImage';
import {Touchable} from '@/components/Touchable';
import {RADII} from '@/theme/metrics';
import {darkTheme} from '@/theme/themes';

interface ScreenshotCarouselProps {
  uris: string[];
  onOpen: (index: number) => void;
}

export function ScreenshotCarousel({uris, onOpen}: ScreenshotCarouselProps) {
  const [width, setWidth] = useState(1);
  const [pageIndex, setPageIndex] = useState(0);
  return (
    <Frame onLayout={event => setWidth(event.nativeEvent.layout.width || 1)}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))
        }>
        {uris.map((uri, index) => (
          <Page
            key={uri}
            aria-label={`Open screenshot ${index + 1}`}
            style={{width}}
            onPress={() => onOpen(index)}>
            <ScreenshotImage uri={uri} />
          </Page>
        ))}
      </ScrollView>
      {uris.length > 1 && (
        <ThemeProvider theme={darkTheme}>
          <Counter pointerEvents="none">
            <AppText variant="badge" isTabular>
              {pageIndex + 1} / {uris.length}
            </AppText>
          </Counter>
        </ThemeProvider>
      )}
    </Frame>
  );
}

const Frame = styled.View`
  aspect-ratio: 2.4;
  overflow: hidden;
  border-radius: ${RADII.card}px;
  background-color: ${({theme}) => theme.colors.fill};
`;

const Page = styled(Touchable)`
  height: 100%;
`;

const Counter = styled.View`
  position: absolute;
  right: 10px;
  bottom: 10px;
  padding: 2px 8px;
  border-radius: 8px;
  background-color: ${({theme}) => theme.colors.surface};
`;
