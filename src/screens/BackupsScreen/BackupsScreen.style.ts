import styled from 'styled-components/native';

import {Card} from '@/components/Card';
import {RADII} from '@/theme/metrics';

export const StatusCard = styled(Card)`
  align-items: center;
  padding: 20px 16px;
`;

export const CountTile = styled.View`
  flex-grow: 1;
  flex-basis: 40%;
  padding: 10px 16px;
  border-radius: ${RADII.field}px;
  background-color: ${({theme}) => theme.colors.surface};
`;
