import FileInput from 'lucide-react-native/icons/file-input';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';

import {EmptyState} from '@/components/EmptyState';
import {IconCircle} from '@/components/IconCircle';

export function ImportProgress({title}: {title: string}) {
  const {colors} = useTheme();
  return (
    <EmptyState
      artwork={<IconCircle icon={FileInput} size={72} />}
      title={title}
      message="This only takes a moment.">
      <ActivityIndicator
        aria-label={title}
        size="large"
        color={colors.primary}
      />
    </EmptyState>
  );
}
