import {useAtomValue, useSetAtom} from 'jotai';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';

import {
  deletePreservedImagesAtom,
  preservedPathsAtom,
  sharePreservedImagesAtom,
} from '@/atoms/preservedImages';
import {formatCount} from '@/domain/format/numbers';
import {ActionSheet} from '@/modals/ActionSheet';
import type {SheetVisibilityProps} from '@/modals/BottomSheet';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

/** The menu of the images that a recovery preserved, and the confirmation that its Delete opens. */
export function PreservedImagesSheets(sheetProps: SheetVisibilityProps) {
  const imageCount = useAtomValue(preservedPathsAtom).length;
  const shareImages = useSetAtom(sharePreservedImagesAtom);
  const deleteImages = useSetAtom(deletePreservedImagesAtom);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title="Recovered screenshots"
        actions={[
          {
            label: 'Share',
            description: 'Save them to your photos, then add them again',
            icon: Share,
            onPress: shareImages,
          },
          {
            label: 'Delete',
            description: 'Free up the storage they use',
            icon: Trash,
            isDestructive: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={`Delete ${formatCount(imageCount, 'screenshot')}?`}
        message="Screenshots that belong to a location stay. You can’t undo it."
        confirmLabel="Delete screenshots"
        isDestructive
        onConfirm={deleteImages}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
