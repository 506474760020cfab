import {Children, Fragment, type PropsWithChildren} from 'react';
import styled from 'styled-components/native';

import {Card, Divider} from './Card';

/** A card of rows separated by dividers. */
export function ListCard({children}: PropsWithChildren) {
  return (
    <Container>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Container>
  );
}

const Container = styled(Card)`
  padding: 0 16px;
  gap: 0;
`;
