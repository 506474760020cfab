import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import styled from 'styled-components/native';

export const Content = styled(KeyboardAvoidingView)`
  flex: 1;
`;

/** The minimum height keeps a zoomed line of text in view above the keyboard. */
export const ImageArea = styled.View`
  flex: 1;
  min-height: 72px;
  overflow: hidden;
`;
