import type {Dimension} from '@/models/dimension';

import {getLookupKey} from './getLookupKey';

/** Numeric ids are absent: 1 is the End in Java and the Nether in Bedrock. */
const DIMENSIONS_BY_KEY = new Map<string, Dimension>([
  ['overworld', 'overworld'],
  ['ow', 'overworld'],
  ['nether', 'nether'],
  ['end', 'end'],
]);

const AFFIX_PATTERN =
  /^(?:minecraft|world|in)?(?:the)?|(?:coords|coordinates|locations|dimension)$/g;

/** Accepts "Nether", "The Nether", "minecraft:the_nether" and "Nether coords". */
export function parseDimension(text: string): Dimension | undefined {
  return (
    DIMENSIONS_BY_KEY.get(text.toLowerCase()) ??
    DIMENSIONS_BY_KEY.get(getLookupKey(text).replace(AFFIX_PATTERN, ''))
  );
}
