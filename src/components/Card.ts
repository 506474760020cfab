import styled, {css} from 'styled-components/native';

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

const topCorners = css`
  border-top-left-radius: ${RADII.card}px;
  border-top-right-radius: ${RADII.card}px;
`;

const bottomCorners = css`
  border-bottom-left-radius: ${RADII.card}px;
  border-bottom-right-radius: ${RADII.card}px;
`;

/** A row of a virtualized list. The first and last are rounded, so that the rows appear as one card. */
export const CardSegment = styled.View<{$isFirst: boolean; $isLast: boolean}>`
  overflow: hidden;
  background-color: ${({theme}) => theme.colors.surface};
  ${({$isFirst}) => $isFirst && topCorners}
  ${({$isLast}) => $isLast && bottomCorners}
`;
