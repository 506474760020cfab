import {
  FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
} from '@/domain/import/columnMapping';

/** `field` is undefined for an unmapped column. */
export function getFieldLabel(field: ImportField | undefined): string {
  return field ? FIELD_LABELS[field] : 'Not imported';
}

export const FIELD_OPTIONS = [...IMPORT_FIELDS, undefined].map(value => ({
  value,
  label: value === 'coordinates' ? 'X Y Z together' : getFieldLabel(value),
}));
