import {Children, type PropsWithChildren} from 'react';

import {Column, Row} from './Stack';

/** Places buttons side by side at equal widths. */
export function ButtonRow({children}: PropsWithChildren) {
  return (
    <Row $gap={8}>
      {Children.map(children, child => child && <Column $fill>{child}</Column>)}
    </Row>
  );
}
