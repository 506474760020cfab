import {z} from 'zod';

import {type LocationFields, locationFieldsSchema} from '@/models/location';
import {MAX_TAG_LENGTH} from '@/models/tag';

import {rejectValue} from './RowRejectedError';

const SWAP_ADVICE = 'If this is Z, swap Y and Z when you match the columns.';

/** Compiled because validation is otherwise half of the time spent on a row. */
const compiledSchema = z.compile(locationFieldsSchema);

/** Applies the limits of the data model, and rejects the row for the first field that exceeds one. */
export function validateFields(fields: LocationFields): LocationFields {
  const result = compiledSchema.safeParse(fields);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path[0] as keyof LocationFields;
  const value = fields[field];
  return rejectValue(
    field,
    String(value),
    typeof value === 'number' ? 'is out of range' : 'is too long',
    field === 'y' ? `${issue?.message} ${SWAP_ADVICE}` : `${issue?.message}`,
  );
}

/** Returns the trimmed label, which may be empty. */
export function validateTagLabel(text: string): string {
  const label = text.trim();
  if (label.length > MAX_TAG_LENGTH) {
    rejectValue(
      'tags',
      label,
      'is too long',
      `Separate tags with semicolons, and keep each to ${MAX_TAG_LENGTH} characters.`,
    );
  }
  return label;
}
