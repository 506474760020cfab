import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {PropsWithChildren} from 'react';
import styled from 'styled-components/native';

import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row, Spacer} from './Stack';

const EXIT_BUTTONS = {
  back: {icon: ChevronLeft, label: 'Back'},
  close: {icon: X, label: 'Close'},
};

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  exitButton?: keyof typeof EXIT_BUTTONS;
}

/** Children are the trailing actions. */
export function ScreenHeader({
  title,
  exitButton = 'back',
  children,
}: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <Container $gap={4}>
      <IconButton {...EXIT_BUTTONS[exitButton]} onPress={navigation.goBack} />
      {title !== undefined && (
        <AppText role="heading" variant="headline" numberOfLines={1}>
          {title}
        </AppText>
      )}
      <Spacer />
      {children}
    </Container>
  );
}

const Container = styled(Row)`
  min-height: 48px;
  padding: 0 6px;
`;
