import {useNavigation} from '@react-navigation/native';

import type {AppNavigation} from './ScreenParams';

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
