import {useAtomValue} from 'jotai';
import {useState} from 'react';

import {worldSummariesAtom} from '@/atoms/worlds';
import {Card} from '@/components/Card';
import {Section} from '@/components/Section';
import {SegmentedControl} from '@/components/SegmentedControl';
import {ShowCoordinatesSteps} from '@/components/ShowCoordinatesSteps';
import {EDITION_LABELS, EDITIONS} from '@/models/world';

const EDITION_OPTIONS = EDITIONS.map(value => ({
  value,
  label: EDITION_LABELS[value],
}));

export function CoordinatesHelpSection() {
  const [recentSummary] = useAtomValue(worldSummariesAtom);
  const [edition, setEdition] = useState(
    recentSummary?.world.edition ?? 'java',
  );
  return (
    <Section label="How to show coordinates in the game">
      <Card>
        <SegmentedControl
          label="Edition"
          options={EDITION_OPTIONS}
          value={edition}
          onChange={setEdition}
        />
        <ShowCoordinatesSteps edition={edition} />
      </Card>
    </Section>
  );
}
