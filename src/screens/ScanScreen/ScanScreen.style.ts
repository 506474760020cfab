import styled from 'styled-components/native';

import {SCREEN_PADDING} from '@/theme/metrics';

/** Raises the header above the preview, which follows it in reading order. */
export const HeaderLayer = styled.View`
  z-index: 1;
`;

export const Hint = styled.View`
  position: absolute;
  right: ${SCREEN_PADDING}px;
  left: ${SCREEN_PADDING}px;
  margin-top: 12px;
  gap: 2px;
`;

export const PanelLayer = styled.View`
  flex: 1;
  justify-content: flex-end;
`;
