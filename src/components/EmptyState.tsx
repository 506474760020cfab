import type {PropsWithChildren, ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import styled from 'styled-components/native';

import {AppText} from './AppText';
import {Column} from './Stack';

interface EmptyStateProps extends PropsWithChildren {
  artwork: ReactNode;
  title: string;
  message: string;
}

/** A centered explanation that fills its parent. Children follow the message. */
export function EmptyState({
  artwork,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {artwork}
      <Block $gap={8}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText variant="secondary" color="secondaryText" align="center">
          {message}
        </AppText>
      </Block>
      {children && <Block $gap={8}>{children}</Block>}
    </ScrollView>
  );
}

const Block = styled(Column)`
  width: 100%;
  max-width: 300px;
`;

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: 16,
  },
});
