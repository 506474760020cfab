import type {PropsWithChildren, ReactNode} from 'react';
import styled from 'styled-components/native';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import {Body, Panel} from '@/modals/BottomSheet.style';

interface CapturePanelProps extends PropsWithChildren {
  /** Fixed actions below the scrolling children. */
  footer: ReactNode;
}

/** The sheet below a camera preview or an image. It cannot be dismissed. */
export function CapturePanel({footer, children}: CapturePanelProps) {
  const paddingBottom = useBottomPadding();
  return (
    <Container style={{paddingBottom}}>
      <Body>{children}</Body>
      {footer}
    </Container>
  );
}

const Container = styled(Panel)`
  padding-top: 20px;
`;
