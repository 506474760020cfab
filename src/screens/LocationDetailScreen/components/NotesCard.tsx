import NotebookPen from 'lucide-react-native/icons/notebook-pen';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {Card} from '@/components/Card';
import {JustifiedRow, Row} from '@/components/Stack';
import {TextButton} from '@/components/TextButton';
import {formatDate} from '@/domain/format/dates';
import {formatCount} from '@/domain/format/numbers';
import type {Location} from '@/models/location';
import type {Tag} from '@/models/tag';

function describeLatestActivity({lastUsedAt, createdAt}: Location): string {
  const date = formatDate(lastUsedAt ?? createdAt);
  return lastUsedAt ? `Last visit ${date}` : `Added ${date}`;
}

interface NotesCardProps {
  location: Location;
  tags: Tag[];
  onEdit: () => void;
}

export function NotesCard({location, tags, onEdit}: NotesCardProps) {
  const {useCount} = location;
  const notes = location.notes.trim();
  return (
    <Card>
      {notes === '' && tags.length === 0 && (
        <TextButton
          label="Add notes or tags"
          icon={NotebookPen}
          onPress={onEdit}
        />
      )}
      {notes !== '' && (
        <AppText weight="regular" selectable>
          {notes}
        </AppText>
      )}
      {tags.length > 0 && (
        <Row $gap={8} $wrap>
          {tags.map(tag => (
            <Badge key={tag.id} label={tag.label} />
          ))}
        </Row>
      )}
      <JustifiedRow $wrap>
        <AppText variant="caption" color="secondaryText">
          {describeLatestActivity(location)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {useCount === 0
            ? 'Not visited yet'
            : `Visited ${formatCount(useCount, 'time')}`}
        </AppText>
      </JustifiedRow>
    </Card>
  );
}
