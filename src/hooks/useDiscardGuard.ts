import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import {useRef, useState} from 'react';

/** Intercepts leaving a screen with unsaved edits. Pass `sheetProps` to a `DiscardSheet`. */
export function useDiscardGuard(hasUnsavedEdits: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedEdits, ({data}) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    /** Call after a successful save, before navigating away. */
    disableGuard() {
      isDisabledRef.current = true;
    },
    sheetProps: {
      isVisible: blockedAction !== null,
      onClose: () => setBlockedAction(null),
      onConfirm: () => blockedAction && navigation.dispatch(blockedAction),
    },
  };
}
