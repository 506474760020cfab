import {useAnnouncement} from '@/hooks/useAnnouncement';

import {AppText} from './AppText';
import {Column} from './Stack';

export function StepTitle({
  title,
  subtitle,
  align,
}: {
  title: string;
  subtitle: string;
  align?: 'center';
}) {
  useAnnouncement(title);
  return (
    <Column $gap={2}>
      <AppText role="heading" variant="title" align={align}>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText" align={align}>
        {subtitle}
      </AppText>
    </Column>
  );
}
