import styled from 'styled-components/native';

import {RADII} from '@/theme/metrics';

export const Card = styled.View`
  padding: 16px;
  gap: 12px;
  border-radius: ${RADII.card}px;
  background-color: ${({theme}) => theme.colors.surface};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({theme}) => theme.colors.border};
`;
