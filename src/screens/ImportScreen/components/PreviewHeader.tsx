import Archive from 'lucide-react-native/icons/archive';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Info from 'lucide-react-native/icons/info';

import {AppText} from '@/components/AppText';
import {Icon} from '@/components/Icon';
import {ListCard} from '@/components/ListCard';
import {Notice} from '@/components/Notice';
import {Column} from '@/components/Stack';
import {StepTitle} from '@/components/StepTitle';
import {TextButton} from '@/components/TextButton';
import {formatInteger} from '@/domain/format/numbers';
import {describeAssumptions} from '@/domain/import/describeAssumptions';
import type {ImportPreview} from '@/domain/import/importPreview';
import type {World} from '@/models/world';
import {useAppNavigation} from '@/navigation/useAppNavigation';

import {describeSource} from '../describeSource';
import * as S from '../ImportScreen.style';
import type {ImportSource} from '../ImportStep';

function describeCounts({validRows, rejectedRows}: ImportPreview): string {
  const readyText = `${formatInteger(validRows.length)} ready`;
  return rejectedRows.length === 0
    ? readyText
    : `${readyText}, ${formatInteger(rejectedRows.length)} will be skipped`;
}

function TargetWorldField({
  world,
  onPress,
}: {
  world: World;
  onPress: () => void;
}) {
  return (
    <ListCard>
      <S.SelectButton aria-label={`Add to ${world.name}`} onPress={onPress}>
        <AppText color="secondaryText">Add to</AppText>
        <Column $fill>
          <AppText weight="semiBold" align="right" numberOfLines={1}>
            {world.name}
          </AppText>
        </Column>
        <Icon icon={ChevronDown} size={18} />
      </S.SelectButton>
    </ListCard>
  );
}

function BackupNotice({document}: Pick<ImportSource, 'document'>) {
  const navigation = useAppNavigation();
  return (
    <Notice
      icon={Archive}
      message="This is a backup. Import puts its locations in one world, without screenshots or portal links."
      trailing={
        document && (
          <TextButton
            label="Restore"
            accessibilityLabel="Restore instead"
            onPress={() => navigation.navigate('Backups', {document})}
          />
        )
      }
    />
  );
}

interface PreviewHeaderProps {
  source: ImportSource;
  preview: ImportPreview;
  world: World | undefined;
  onPressWorld: () => void;
}

export function PreviewHeader({
  source,
  preview,
  world,
  onPressWorld,
}: PreviewHeaderProps) {
  const assumptions = describeAssumptions(source.draft);
  return (
    <S.ListHeader>
      <StepTitle
        title={describeCounts(preview)}
        subtitle={describeSource(source)}
      />
      <Column $gap={8}>
        {world ? (
          <TargetWorldField world={world} onPress={onPressWorld} />
        ) : (
          <Notice
            icon={Info}
            message="You have no world yet. Create one for these locations."
          />
        )}
        {source.draft.table.format === 'backup' && (
          <BackupNotice document={source.document} />
        )}
        {assumptions.length > 0 && (
          <Notice icon={Info} tone="neutral" message={assumptions.join('\n')} />
        )}
      </Column>
    </S.ListHeader>
  );
}
