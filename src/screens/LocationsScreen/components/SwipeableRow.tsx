import type {LucideIcon} from 'lucide-react-native';
import {
  type PropsWithChildren,
  useEffect,
  useLayoutEffect,
  useRef,
} from 'react';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import type {ColorName} from '@/theme/themes';

import * as S from '../LocationsScreen.style';

export interface SwipeAction {
  label: string;
  icon: LucideIcon;
  background: ColorName;
  onPress: () => void;
}

interface SwipeableRowProps extends PropsWithChildren {
  itemId: string;
  actions: SwipeAction[];
  isSwiped: boolean;
  onSwipedIdChange: (itemId: string | null) => void;
}

/** The list owns the id of the swiped item, because it recycles rows. */
export function SwipeableRow({
  itemId,
  actions,
  isSwiped,
  onSwipedIdChange,
  children,
}: SwipeableRowProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  // A recycled row must not inherit the offset of its previous item.
  useLayoutEffect(() => swipeableRef.current?.reset(), [itemId]);

  useEffect(() => {
    const swipeable = swipeableRef.current;
    return isSwiped ? () => swipeable?.close() : undefined;
  }, [isSwiped]);

  function renderAction({label, icon, background, onPress}: SwipeAction) {
    return (
      <S.SwipeButton
        key={label}
        aria-label={label}
        $background={background}
        onPress={() => {
          onSwipedIdChange(null);
          onPress();
        }}>
        <Icon icon={icon} color="onPrimary" size={20} />
        <AppText
          variant="badge"
          color="onPrimary"
          numberOfLines={1}
          adjustsFontSizeToFit>
          {label}
        </AppText>
      </S.SwipeButton>
    );
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => onSwipedIdChange(itemId)}
      onSwipeableClose={() => isSwiped && onSwipedIdChange(null)}
      renderRightActions={() => (
        <S.SwipeActions>{isSwiped && actions.map(renderAction)}</S.SwipeActions>
      )}>
      {children}
    </Swipeable>
  );
}
