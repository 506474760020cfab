import {useMemo} from 'react';

import {ListCard} from '@/components/ListCard';
import {OptionRow} from '@/components/OptionRow';
import {Section} from '@/components/Section';
import {formatCoordinate} from '@/domain/format/numbers';
import type {ImportDraft} from '@/domain/import/createImportDraft';
import {inferDecimalMark} from '@/domain/import/inferDecimalMark';
import {parseAxis} from '@/domain/import/parseAxis';
import type {DecimalMark} from '@/domain/import/values/parseNumber';

const DECIMAL_MARKS: DecimalMark[] = ['.', ','];

/** Asks what a number such as "1,234" means. Renders nothing when the source has none. */
export function DecimalMarkField({
  draft,
  onChange,
}: {
  draft: ImportDraft;
  onChange: (decimalMark: DecimalMark) => void;
}) {
  const {table, options} = draft;
  const {decimalMark: inferredMark, ambiguousText} = useMemo(
    () => inferDecimalMark(table, options.mapping),
    [table, options.mapping],
  );
  if (ambiguousText === undefined) {
    return null;
  }
  const separatorName = ambiguousText.includes(',') ? 'comma' : 'period';
  return (
    <Section label={`What does “${ambiguousText}” mean?`}>
      <ListCard>
        {DECIMAL_MARKS.map(mark => (
          <OptionRow
            key={mark}
            title={`Block ${formatCoordinate(parseAxis('x', ambiguousText, () => mark))}`}
            subtitle={`The ${separatorName} separates ${ambiguousText.includes(mark) ? 'decimals' : 'thousands'}`}
            isSelected={mark === (options.decimalMark ?? inferredMark)}
            onPress={() => onChange(mark)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
