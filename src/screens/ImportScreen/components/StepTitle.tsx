import {AppText} from '@/components/AppText';
import {Column} from '@/components/Stack';

export function StepTitle({
  title,
  subtitle,
  align,
}: {
  title: string;
  subtitle: string;
  align?: 'center';
}) {
  return (
    <Column $gap={2}>
      <AppText role="heading" aria-live="polite" variant="title" align={align}>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText" align={align}>
        {subtitle}
      </AppText>
    </Column>
  );
}
