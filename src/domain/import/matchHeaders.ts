import {
  type ColumnMapping,
  hasAxisColumns,
  IMPORT_FIELDS,
  type ImportField,
} from './columnMapping';
import {getLookupKey} from './values/getLookupKey';

const WORD_SEPARATOR_PATTERN = /[\s_.:()[\]-]+/;

const AXIS_WORDS = [
  'coord',
  'coords',
  'coordinate',
  'pos',
  'position',
  'axis',
  'value',
  'block',
];

function listAxisHeaders(axis: string): string[] {
  return [axis, ...AXIS_WORDS.flatMap(word => [axis + word, word + axis])];
}

/** Lookup keys in order of precedence. */
const HEADER_KEYS: Record<ImportField, string[]> = {
  name: [
    'name',
    'locationname',
    'placename',
    'waypointname',
    'title',
    'place',
    'waypoint',
    'landmark',
    'poi',
    'label',
  ],
  x: listAxisHeaders('x'),
  y: [...listAxisHeaders('y'), 'ylevel', 'height', 'elevation', 'altitude'],
  z: listAxisHeaders('z'),
  coordinates: [
    'coordinates',
    'coordinate',
    'coords',
    'coord',
    'cords',
    'xyz',
    'xz',
    'position',
    'pos',
  ],
  dimension: ['dimension', 'dimensions', 'dim'],
  biome: ['biome', 'biomes'],
  category: [
    'category',
    'categories',
    'placetype',
    'locationtype',
    'type',
    'kind',
  ],
  tags: ['tags', 'tag', 'labels', 'keywords'],
  notes: [
    'notes',
    'note',
    'description',
    'desc',
    'comments',
    'comment',
    'remarks',
    'details',
    'info',
  ],
};

export function getHeaderField(header: string): ImportField | undefined {
  const key = getLookupKey(header);
  return IMPORT_FIELDS.find(field => HEADER_KEYS[field].includes(key));
}

/** Maps the first header that has X as a word, such as "Nether X", and those that differ only in that word. */
function matchQualifiedAxes(headers: string[]): ColumnMapping {
  const headerWords = headers.map(header =>
    header.trim().toLowerCase().split(WORD_SEPARATOR_PATTERN),
  );
  const xWords = headerWords.find(words => words.includes('x')) ?? [];
  const mapping: ColumnMapping = {};
  for (const field of ['x', 'y', 'z', 'dimension'] as const) {
    const expectedText = xWords
      .map(word => (word === 'x' ? field : word))
      .join();
    const index = headerWords.findIndex(
      words => words.includes(field) && words.join() === expectedText,
    );
    if (index >= 0) {
      mapping[field] = index;
    }
  }
  return mapping.z === undefined ? {} : mapping;
}

/** Maps the recognized headers, ignoring case, punctuation and a remark such as "(blocks)". */
export function matchHeaders(headers: string[]): ColumnMapping {
  const keys = headers.map(header =>
    getLookupKey(header.split(/[([]/, 1)[0] || header),
  );
  const mapping: ColumnMapping = {};
  for (const field of IMPORT_FIELDS) {
    const matchedKey = HEADER_KEYS[field].find(key => keys.includes(key));
    if (matchedKey !== undefined) {
      mapping[field] = keys.indexOf(matchedKey);
    }
  }
  if (mapping.x !== undefined || mapping.z !== undefined) {
    delete mapping.coordinates;
  }
  const qualifiedMapping = matchQualifiedAxes(headers);
  const hasOtherAxes =
    hasAxisColumns(mapping) && mapping.x !== qualifiedMapping.x;
  return hasOtherAxes ? mapping : {...qualifiedMapping, ...mapping};
}
