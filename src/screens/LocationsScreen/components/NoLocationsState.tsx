import FileDown from 'lucide-react-native/icons/file-down';

import {IsometricScene} from '@/components/artwork/IsometricScene';
import {MARKER_SCENE} from '@/components/artwork/scenes';
import {EmptyState} from '@/components/EmptyState';
import {TextButton} from '@/components/TextButton';
import {useIsCompactScreen} from '@/hooks/useIsCompactScreen';

export function NoLocationsState({onImport}: {onImport: () => void}) {
  const artworkSize = useIsCompactScreen() ? 130 : 200;
  return (
    <EmptyState
      artwork={<IsometricScene scene={MARKER_SCENE} size={artworkSize} />}
      title="Save your first location"
      message="Tap Add to scan or type your coordinates. Already keep a list?">
      <TextButton label="Import" icon={FileDown} onPress={onImport} />
    </EmptyState>
  );
}
