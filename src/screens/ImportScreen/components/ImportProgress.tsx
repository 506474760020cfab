import FileInput from 'lucide-react-native/icons/file-input';
import {ActivityIndicator} from 'react-native';
import {useTheme} from 'styled-components/native';

import {StatusView} from '@/components/StatusView';

export function ImportProgress({title}: {title: string}) {
  const {colors} = useTheme();
  return (
    <StatusView
      icon={FileInput}
      title={title}
      message="This only takes a moment.">
      <ActivityIndicator
        aria-label={title}
        size="large"
        color={colors.primary}
      />
    </StatusView>
  );
}
