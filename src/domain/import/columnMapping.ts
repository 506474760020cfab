export const IMPORT_FIELDS = [
  'name',
  'x',
  'y',
  'z',
  'coordinates',
  'dimension',
  'biome',
  'category',
  'tags',
  'notes',
] as const;
export type ImportField = (typeof IMPORT_FIELDS)[number];

export const FIELD_LABELS: Record<ImportField, string> = {
  name: 'Name',
  x: 'X',
  y: 'Y',
  z: 'Z',
  coordinates: 'X Y Z',
  dimension: 'Dimension',
  biome: 'Biome',
  category: 'Type',
  tags: 'Tags',
  notes: 'Notes',
};

/** The column index of each field. `coordinates` excludes `x` and `z`. */
export type ColumnMapping = Partial<Record<ImportField, number>>;

export function getColumnField(
  mapping: ColumnMapping,
  columnIndex: number,
): ImportField | undefined {
  return IMPORT_FIELDS.find(field => mapping[field] === columnIndex);
}

export function hasAxisColumns({coordinates, x, z}: ColumnMapping): boolean {
  return (coordinates ?? x ?? z) !== undefined;
}

/** Returns the required fields that have no column. */
export function getMissingFields(mapping: ColumnMapping): ImportField[] {
  const requiredFields: ImportField[] =
    mapping.coordinates === undefined ? ['name', 'x', 'z'] : ['name'];
  return requiredFields.filter(field => mapping[field] === undefined);
}

const EXCLUDED_FIELDS: Partial<Record<ImportField, ImportField[]>> = {
  coordinates: ['x', 'z'],
  x: ['coordinates'],
  z: ['coordinates'],
};

/**
 * Maps `columnIndex` to `field`, or unmaps it when `field` is undefined.
 * When another column has `field`, the two columns swap fields.
 */
export function assignColumn(
  mapping: ColumnMapping,
  columnIndex: number,
  field: ImportField | undefined,
): ColumnMapping {
  const nextMapping = {...mapping};
  const previousField = getColumnField(mapping, columnIndex);
  if (previousField) {
    nextMapping[previousField] = field && mapping[field];
  }
  if (field) {
    nextMapping[field] = columnIndex;
    for (const excludedField of EXCLUDED_FIELDS[field] ?? []) {
      delete nextMapping[excludedField];
    }
  }
  return nextMapping;
}
