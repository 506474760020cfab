import {useAtomValue, useSetAtom} from 'jotai';
import Images from 'lucide-react-native/icons/images';
import {useEffect} from 'react';

import {
  loadPreservedPathsAtom,
  preservedPathsAtom,
} from '@/atoms/preservedImages';
import {IconCircle} from '@/components/IconCircle';
import {ListCard} from '@/components/ListCard';
import {ListRow} from '@/components/ListRow';
import {formatCount} from '@/domain/format/numbers';

/** Renders nothing unless a recovery preserved images. */
export function PreservedImagesCard({onPress}: {onPress: () => void}) {
  const imageCount = useAtomValue(preservedPathsAtom).length;
  const loadPreservedPaths = useSetAtom(loadPreservedPathsAtom);

  useEffect(() => {
    loadPreservedPaths();
  }, [loadPreservedPaths]);

  if (imageCount === 0) {
    return null;
  }
  return (
    <ListCard>
      <ListRow
        aria-label="Recovered screenshots"
        title="Recovered screenshots"
        subtitle={`${formatCount(imageCount, 'screenshot')} without a location`}
        leading={<IconCircle icon={Images} tone="warning" />}
        onPress={onPress}
      />
    </ListCard>
  );
}
