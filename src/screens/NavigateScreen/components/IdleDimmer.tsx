import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import styled from 'styled-components/native';

import {Badge} from '@/components/Badge';
import {Column} from '@/components/Stack';
import {Touchable} from '@/components/Touchable';

import {useIdleTimeout} from '../hooks/useIdleTimeout';

const DIM_TIMEOUT_MS = 30_000;

/** Covers its children with a translucent black layer after a period without a touch. */
export function IdleDimmer({
  isEnabled,
  children,
}: PropsWithChildren<{isEnabled: boolean}>) {
  const {isIdle, resetTimeout} = useIdleTimeout(isEnabled, DIM_TIMEOUT_MS);

  function observeTouch(): boolean {
    resetTimeout();
    // False leaves the touch to the control under it.
    return false;
  }

  return (
    <Column $fill>
      <Column $fill onStartShouldSetResponderCapture={observeTouch}>
        {children}
      </Column>
      {isIdle && (
        <Overlay
          aria-label="Brighten screen"
          style={StyleSheet.absoluteFill}
          onPress={resetTimeout}>
          <Hint>
            <Badge label="Tap to brighten" />
          </Hint>
        </Overlay>
      )}
    </Column>
  );
}

const Overlay = styled(Touchable)`
  justify-content: flex-end;
  background-color: rgba(0, 0, 0, 0.6);
`;

const Hint = styled.View`
  height: 25%;
  min-height: 186px;
  align-items: center;
  justify-content: center;
  background-color: black;
`;
