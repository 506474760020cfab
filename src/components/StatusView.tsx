import type {PropsWithChildren, ReactNode} from 'react';

import {useAnnouncement} from '@/hooks/useAnnouncement';

import {EmptyState} from './EmptyState';
import {ScreenFooter} from './ScreenFooter';
import {StatusIcon, type StatusIconProps} from './StatusIcon';

interface StatusViewProps extends PropsWithChildren<StatusIconProps> {
  title: string;
  message: string;
  /** The buttons at the bottom of the screen. */
  footer?: ReactNode;
}

/** A progress, success or failure state that fills its parent. Children follow the message. */
export function StatusView({
  icon,
  tone,
  footer,
  ...contentProps
}: StatusViewProps) {
  useAnnouncement(contentProps.title);
  return (
    <>
      <EmptyState
        artwork={<StatusIcon icon={icon} tone={tone} />}
        {...contentProps}
      />
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </>
  );
}
