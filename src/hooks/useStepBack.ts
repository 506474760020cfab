import {useNavigation, usePreventRemove} from '@react-navigation/native';

/** Dispatched by the header button and Android's back button, and by the iOS swipe. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isEnabled`, going back calls `onBack` instead of closing the screen. */
export function useStepBack(isEnabled: boolean, onBack: () => void) {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({data}) => {
    if (BACK_ACTION_TYPES.includes(data.action.type)) {
      onBack();
    } else {
      navigation.dispatch(data.action);
    }
  });
}
