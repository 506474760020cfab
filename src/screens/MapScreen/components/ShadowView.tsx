import {View, type ViewProps} from 'react-native';

import {SHADOWS} from '@/theme/shadows';

export function ShadowView({style, ...viewProps}: ViewProps) {
  return <View {...viewProps} style={[SHADOWS.card, style]} />;
}
