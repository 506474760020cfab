import {useAtomValue, useSetAtom} from 'jotai';
import Clock from 'lucide-react-native/icons/clock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import {databaseAtom} from '@/atoms/database';
import {storageStateAtom} from '@/atoms/storageState';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {StatusView} from '@/components/StatusView';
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
    <StatusView
      icon={ShieldCheck}
      tone="success"
      title="Your worlds were recovered"
      message={`Wayblock’s data was damaged. Its safety copy brought back ${counts}.`}
      footer={
        <Button
          label="Continue"
          onPress={() => setStorageState({status: 'ready'})}
        />
      }>
      <Notice
        icon={Clock}
        message={`The copy was made ${age}. Anything you changed later is missing.`}
      />
    </StatusView>
  );
}
