import styled from 'styled-components/native';

interface StackProps {
  $gap?: number;
  /** Takes the remaining space of the parent. */
  $fill?: boolean;
}

export const Column = styled.View<StackProps>`
  ${({$gap}) => $gap !== undefined && `gap: ${$gap}px;`}
  ${({$fill}) => $fill && 'flex: 1;'}
`;

export const Row = styled(Column)<{$wrap?: boolean}>`
  flex-direction: row;
  align-items: center;
  ${({$wrap}) => $wrap && 'flex-wrap: wrap;'}
`;

/** Places its first and last child at opposite ends. */
export const JustifiedRow = styled(Row)`
  column-gap: 8px;
  justify-content: space-between;
`;

export const AbsoluteFill = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  overflow: hidden;
`;

export const Spacer = styled.View`
  flex-grow: 1;
`;
