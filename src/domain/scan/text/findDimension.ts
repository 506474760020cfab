import type {Dimension} from '@/models/dimension';

const DIMENSION_PATTERNS = [
  // The End's id is also a biome id, and "overworld" also starts block tags.
  /minecraft(?<!(?:Biome\W{0,3}|#)minecraft)[:.$] ?(?:the[-_ ]?(?=nether|end)|(?=overworld))(overworld|nether|end)\b/,
  // Xaero's Minimap.
  /Internal-(?:the[-_])?(overworld|nether|end)-/,
  // JourneyMap.
  /dim[:%] ?(?:the_)?(overworld|nether|end|-1|0|1)\b/,
  /\((overworld|nether|end)\)/i,
];

const DIMENSIONS_BY_ID: Partial<Record<string, Dimension>> = {
  overworld: 'overworld',
  nether: 'nether',
  end: 'end',
  '0': 'overworld',
  '-1': 'nether',
  '1': 'end',
};

/** Ignores prose, since a "nether portal" is usually in the Overworld. */
export function findDimension(text: string): Dimension | null {
  for (const pattern of DIMENSION_PATTERNS) {
    const id = pattern.exec(text)?.[1];
    if (id !== undefined) {
      return DIMENSIONS_BY_ID[id.toLowerCase()] ?? null;
    }
  }
  return null;
}
