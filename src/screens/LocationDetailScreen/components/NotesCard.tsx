import dayjs from 'dayjs';
import styled from 'styled-components/native';

import {AppText} from '@/components/AppText';
import {Badge} from '@/components/Badge';
import {Card} from '@/components/Card';
import {Row} from '@/components/Stack';
import {formatCount} from '@/domain/format/numbers';
import type {Location} from '@/models/location';
import type {Tag} from '@/models/tag';

function describeLatestActivity({lastUsedAt, createdAt}: Location): string {
  const date = dayjs(lastUsedAt ?? createdAt).format('MMM D, YYYY');
  return lastUsedAt ? `Last visit ${date}` : `Added ${date}`;
}

export function NotesCard({location, tags}: {location: Location; tags: Tag[]}) {
  const {notes, useCount} = location;
  return (
    <Card>
      {notes.trim() !== '' && (
        <AppText weight="regular" selectable>
          {notes.trim()}
        </AppText>
      )}
      {tags.length > 0 && (
        <Row $gap={8} $wrap>
          {tags.map(tag => (
            <Badge key={tag.id} label={tag.label} />
          ))}
        </Row>
      )}
      <ActivityRow $wrap>
        <AppText variant="caption" color="secondaryText">
          {describeLatestActivity(location)}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {useCount === 0
            ? 'Not visited yet'
            : `Visited ${formatCount(useCount, 'time')}`}
        </AppText>
      </ActivityRow>
    </Card>
  );
}

const ActivityRow = styled(Row)`
  column-gap: 8px;
  justify-content: space-between;
`;
