import {formatCoordinate} from '@/domain/format/numbers';
import type {Axis} from '@/models/coordinates';

import {type Cell, getCellText} from './importTable';
import {rejectValue} from './RowRejectedError';
import {
  type DecimalMark,
  INTEGER_PATTERN,
  parseNumber,
} from './values/parseNumber';

function parseBlockCoordinate(
  text: string,
  decimalMark: DecimalMark,
): number | null {
  const value = parseNumber(text, decimalMark);
  return value === null ? null : Math.floor(value);
}

function rejectNonNumber(axis: Axis, text: string): never {
  return /\de\+?\d+$/i.test(text)
    ? rejectValue(
        axis,
        text,
        'may be rounded',
        'Write the number with all its digits.',
      )
    : rejectValue(
        axis,
        text,
        'isn’t a number',
        'Write a number, like 120 or -340.',
      );
}

/** Returns the block coordinate. `getDecimalMark` is called only for a value that is valid with both marks. */
export function parseAxis(
  axis: Axis,
  cell: Cell,
  getDecimalMark: () => DecimalMark | null,
): number {
  if (typeof cell === 'number') {
    return Math.floor(cell);
  }
  const text = getCellText(cell);
  if (INTEGER_PATTERN.test(text)) {
    return Number(text);
  }
  const pointValue = parseBlockCoordinate(text, '.');
  const commaValue = parseBlockCoordinate(text, ',');
  if (pointValue === null || commaValue === null || pointValue === commaValue) {
    return pointValue ?? commaValue ?? rejectNonNumber(axis, text);
  }
  const decimalMark = getDecimalMark();
  if (decimalMark === null) {
    rejectValue(
      axis,
      text,
      `could be ${formatCoordinate(pointValue)} or ${formatCoordinate(commaValue)}`,
      'Choose its meaning when you match the columns, or remove the separator.',
    );
  }
  return decimalMark === '.' ? pointValue : commaValue;
}
