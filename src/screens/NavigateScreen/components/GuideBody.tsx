import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {SCREEN_PADDING} from '@/theme/metrics';

/** The area between the position card and the controls. It scrolls only at large text sizes. */
export function GuideBody({children}: PropsWithChildren) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: 10,
  },
});
