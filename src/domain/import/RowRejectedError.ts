import {FIELD_LABELS, type ImportField} from './columnMapping';

const MAX_QUOTED_LENGTH = 30;

/** One row is invalid. `message` names the value and the cause. */
export class RowRejectedError extends Error {
  readonly fix: string;

  constructor(reason: string, fix: string) {
    super(reason);
    this.fix = fix;
  }
}

export function quoteValue(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `“${text.slice(0, MAX_QUOTED_LENGTH)}…”`
    : `“${text}”`;
}

/** Throws the rejection "X is “abc”, which isn’t a number", or "X is empty". */
export function rejectValue(
  field: ImportField,
  text: string,
  cause: string,
  fix: string,
): never {
  const description =
    text === '' ? 'empty' : `${quoteValue(text)}, which ${cause}`;
  throw new RowRejectedError(`${FIELD_LABELS[field]} is ${description}`, fix);
}
