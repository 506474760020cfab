import {type PropsWithChildren, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import styled from 'styled-components/native';

/** Takes the remaining space and gives its children the largest centered square within it. */
export function SquareArea({children}: PropsWithChildren) {
  const [size, setSize] = useState(0);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    setSize(Math.min(layout.width, layout.height));
  }

  return (
    <Area onLayout={handleLayout}>
      <Square style={{width: size, height: size}}>{children}</Square>
    </Area>
  );
}

const Area = styled.View`
  flex: 1;
  min-width: 112px;
  min-height: 112px;
  align-self: stretch;
  align-items: center;
  justify-content: center;
`;

const Square = styled.View`
  position: absolute;
`;
