import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import Files from 'lucide-react-native/icons/files';
import SearchX from 'lucide-react-native/icons/search-x';

import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {StatusView} from '@/components/StatusView';
import {formatByteCount} from '@/domain/backup/formatByteCount';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import type {StepOf} from '../ImportStep';

const REFUSALS = {
  tooLarge: {icon: Files, tone: 'warning', title: 'This list is too big'},
  largeBackup: {
    icon: ArchiveRestore,
    tone: 'primary',
    title: 'This backup needs Restore',
  },
  spreadsheet: {
    icon: FileSpreadsheet,
    tone: 'warning',
    title: 'Export it as CSV first',
  },
  unreadable: {icon: FileX, tone: 'error', title: 'This list can’t be read'},
  empty: {icon: SearchX, tone: 'warning', title: 'No locations found'},
} as const;

export function RefusedStep({
  step: {document, error},
  onPickFile,
}: {
  step: StepOf<'refused'>;
  onPickFile: () => void;
}) {
  const navigation = useAppNavigation();
  const canRestore = error.code === 'largeBackup';
  return (
    <StatusView
      {...REFUSALS[error.code]}
      message={error.message}
      footer={
        <>
          {document && canRestore && (
            <Button
              label="Open in Restore"
              onPress={() => navigation.navigate('Backups', {document})}
            />
          )}
          {document ? (
            <Button
              label="Choose another file"
              variant={canRestore ? 'secondary' : 'primary'}
              onPress={onPickFile}
            />
          ) : (
            <Button label="Try again" onPress={navigation.goBack} />
          )}
        </>
      }>
      {document && (
        <Notice
          icon={FileText}
          tone="neutral"
          message={`${document.fileName} · ${formatByteCount(document.byteCount)}`}
        />
      )}
    </StatusView>
  );
}
