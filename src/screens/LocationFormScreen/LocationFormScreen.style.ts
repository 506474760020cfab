import styled from 'styled-components/native';

/** Needs no row gap: a chip's touch area is taller than its pill. */
export const ChipGroup = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: 8px;
`;
