import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import type {ColorName} from '@/theme/themes';

const STATUS_STYLES = {
  searching: {label: 'Reading', color: 'primary'},
  tracking: {label: 'Live', color: 'success'},
  lost: {label: 'Lost', color: 'warning'},
} as const;

export function TrackingBadge({status}: {status: keyof typeof STATUS_STYLES}) {
  const {label, color} = STATUS_STYLES[status];
  return (
    <Container $color={color}>
      <AppText variant="badge" color="onPrimary">
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled.View<{$color: ColorName}>`
  padding: 2px 8px;
  border-radius: 8px;
  background-color: ${({theme, $color}) => theme.colors[$color]};
`;
