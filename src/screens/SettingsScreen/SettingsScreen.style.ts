import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';

export const RadiusValue = styled(AppText)`
  min-width: 36px;
`;

export const RowDetail = styled.View`
  padding-bottom: 16px;
`;
