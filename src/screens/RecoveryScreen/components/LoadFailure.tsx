import {useSetAtom} from 'jotai';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';

import {loadStoreAtom, resetStoreAtom} from '@/atoms/storageState';
import {Button} from '@/components/Button';
import {StatusView} from '@/components/StatusView';
import {ConfirmSheet} from '@/modals/ConfirmSheet';

const FAILURES = {
  unreadable: {
    icon: TriangleAlert,
    tone: 'error',
    title: 'Your worlds couldn’t be opened',
    message:
      'The data on this phone is damaged, and Wayblock has left it untouched. If trying again doesn’t help, start over and restore a backup file.',
  },
  newerFormat: {
    icon: CircleArrowUp,
    tone: 'primary',
    title: 'Update Wayblock to open your worlds',
    message:
      'They were saved by a newer version and are safe on this phone. Get the latest Wayblock from your app store, without deleting this one.',
  },
  writeFailed: {
    icon: HardDrive,
    tone: 'warning',
    title: 'This phone’s storage is full',
    message:
      'Wayblock needs a little room to repair its data. Free up some storage, then try again.',
  },
} as const;

export function LoadFailure({status}: {status: keyof typeof FAILURES}) {
  const loadStore = useSetAtom(loadStoreAtom);
  const resetStore = useSetAtom(resetStoreAtom);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <StatusView
        {...FAILURES[status]}
        footer={
          <>
            <Button label="Try again" onPress={loadStore} />
            {status !== 'writeFailed' && (
              <Button
                label="Start over"
                variant="secondary"
                onPress={() => setIsConfirming(true)}
              />
            )}
          </>
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Start over?"
        message="This erases the worlds that couldn’t be opened. You can’t undo it. Afterward, open Backups to restore a backup file or to get your screenshots back."
        confirmLabel="Erase and start over"
        isDestructive
        onConfirm={resetStore}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
