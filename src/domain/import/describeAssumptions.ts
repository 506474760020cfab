import {formatCount} from '@/domain/format/numbers';
import {DIMENSION_LABELS} from '@/models/dimension';

import {getColumnField} from './columnMapping';
import type {ImportDraft} from './createImportDraft';

/** Returns one sentence for each default or omission that applies to the whole source. */
export function describeAssumptions({
  table,
  columns,
  options,
}: ImportDraft): string[] {
  const {mapping, defaultDimension} = options;
  const unmappedLabels = columns
    .filter(({index}) => !getColumnField(mapping, index))
    .map(({label}) => label);
  const sentences: string[] = [];
  if (
    mapping.dimension === undefined &&
    table.rows.some(row => !row.headingDimension)
  ) {
    sentences.push(
      `No dimension given: set to ${DIMENSION_LABELS[defaultDimension]}.`,
    );
  }
  if (mapping.category === undefined) {
    sentences.push('No type given: set to Other.');
  }
  if (unmappedLabels.length > 0) {
    sentences.push(`Not imported: ${unmappedLabels.join(', ')}.`);
  }
  if (table.ignoredLineCount > 0) {
    sentences.push(
      `Left out ${formatCount(table.ignoredLineCount, 'line')} of other text.`,
    );
  }
  return sentences;
}
