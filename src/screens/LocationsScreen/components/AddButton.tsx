import Plus from 'lucide-react-native/icons/plus';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {useBottomPadding} from '@/hooks/useBottomPadding';
import {SHADOWS} from '@/theme/shadows';

import * as S from '../LocationsScreen.style';

export function AddButton({onPress}: {onPress: () => void}) {
  const bottom = useBottomPadding();
  return (
    <S.FloatingButton
      aria-label="Add"
      style={[SHADOWS.button, {bottom}]}
      onPress={onPress}>
      <Icon icon={Plus} color="onPrimary" />
      <AppText variant="headline" color="onPrimary">
        Add
      </AppText>
    </S.FloatingButton>
  );
}
