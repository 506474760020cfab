import FileArchive from 'lucide-react-native/icons/file-archive';

import {AppText} from '@/components/AppText';
import {Card} from '@/components/Card';
import {IconCircle} from '@/components/IconCircle';
import {Column, Row} from '@/components/Stack';
import {formatByteCount} from '@/domain/backup/formatByteCount';
import type {BackupFile} from '@/storage/backup/writeBackupFile';

export function BackupFileCard({file}: {file: BackupFile}) {
  return (
    <Card>
      <Row $gap={12}>
        <IconCircle icon={FileArchive} />
        <Column $fill>
          <AppText weight="semiBold">
            Backup file · {formatByteCount(file.byteCount)}
          </AppText>
          <AppText
            variant="caption"
            color="secondaryText"
            numberOfLines={1}
            ellipsizeMode="middle">
            {file.fileName}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
