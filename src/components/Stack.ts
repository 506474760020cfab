import styled from 'styled-components/native';

interface StackProps {
  $gap?: number;
  /** Takes the remaining space of the parent. */
  $fill?: boolean;
}

export const Column = styled.View<StackProps>`
  gap: ${({$gap = 0}) => $gap}px;
  ${({$fill}) => $fill && 'flex: 1;'}
`;

export const Row = styled(Column)<{$wrap?: boolean}>`
  flex-direction: row;
  align-items: center;
  ${({$wrap}) => $wrap && 'flex-wrap: wrap;'}
`;

export const Spacer = styled.View`
  flex-grow: 1;
`;
