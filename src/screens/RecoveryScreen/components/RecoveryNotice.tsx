import {useAtomValue, useSetAtom} from 'jotai';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {databaseAtom} from '@/atoms/database';
import {storageStateAtom} from '@/atoms/storageState';
import {Button} from '@/components/Button';
import {EmptyState} from '@/components/EmptyState';
import {IconCircle} from '@/components/IconCircle';
import {ScreenFooter} from '@/components/ScreenFooter';
import {describeRecordCounts} from '@/domain/backup/describeRecordCounts';
import {formatAge} from '@/domain/format/formatAge';

export function RecoveryNotice({
  snapshotCreatedAt,
}: {
  snapshotCreatedAt: string;
}) {
  const counts = describeRecordCounts(useAtomValue(databaseAtom));
  const setStorageState = useSetAtom(storageStateAtom);
  const age = formatAge(snapshotCreatedAt, Date.now());
  return (
    <>
      <EmptyState
        artwork={<IconCircle icon={ShieldCheck} tone="success" size={72} />}
        title="Your worlds were recovered"
        message={`Wayblock’s data was damaged, so it brought back ${counts} from a safety copy made ${age}. Anything you changed after that is missing.`}
      />
      <ScreenFooter>
        <Button
          label="Continue"
          onPress={() => setStorageState({status: 'ready'})}
        />
      </ScreenFooter>
    </>
  );
}
