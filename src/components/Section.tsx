import type {PropsWithChildren} from 'react';

import {AppText} from './AppText';
import {Column} from './Stack';

export function SectionLabel({children}: PropsWithChildren) {
  return (
    <AppText variant="caption" weight="semiBold" color="secondaryText">
      {children}
    </AppText>
  );
}

/** A labelled field or group of rows. */
export function Section({label, children}: PropsWithChildren<{label: string}>) {
  return (
    <Column $gap={6}>
      <SectionLabel>{label}</SectionLabel>
      {children}
    </Column>
  );
}
