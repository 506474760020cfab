import {DATE_PATTERN} from '@/domain/scan/text/commonPatterns';

import {isNumberText} from './parseNumber';

/** The unvalidated text of each axis. `y` is empty when only X and Z are given. */
export interface AxisTexts {
  x: string;
  y: string;
  z: string;
}

const DECORATION_PATTERN = /^(?:\/tp(?: @\w)?|xyz:?|position:)|[()[\]{}"]/gi;
const AXIS_LABEL_PATTERN = /\b([xyz])(?![a-z])[\s:=]*/;
/** A comma between two digits is part of a number. */
const SEPARATOR_PATTERN = /[\s/;|]|,(?!\d)/;

function splitValues(text: string): string[] {
  return text.split(SEPARATOR_PATTERN).filter(value => value !== '');
}

function splitLabelledValues(text: string): AxisTexts | null {
  // Splitting on a capturing pattern alternates labels and values.
  const [prefix = '', ...parts] = text.split(AXIS_LABEL_PATTERN);
  const values = new Map<string | undefined, string>();
  for (let index = 0; index < parts.length; index += 2) {
    values.set(parts[index], splitValues(parts[index + 1] ?? '').join(', '));
  }
  const hasRepeatedLabel = values.size < parts.length / 2;
  if (prefix.trim() !== '' || hasRepeatedLabel) {
    return null;
  }
  return {
    x: values.get('x') ?? '',
    y: values.get('y') ?? '',
    z: values.get('z') ?? '',
  };
}

function splitUnlabelledValues(text: string): AxisTexts | null {
  const values = /[\s/;|]/.test(text) ? splitValues(text) : text.split(',');
  const [x = '', second = '', third = ''] = values;
  if (values.length === 2) {
    return {x, y: '', z: second};
  }
  // In "120 - 340" the dash is a minus sign, a separator or a missing Y.
  return values.length === 3 && !/^[-–—]$/.test(second)
    ? {x, y: second, z: third}
    : null;
}

/**
 * Splits a cell such as "120 64 -340", "(120, -340)" or "X: 120 Z: -340".
 * Unlike the scanner's parser, it accounts for the whole text and leaves the
 * numbers unparsed, because their decimal mark depends on the rest of the file.
 */
export function splitCoordinates(text: string): AxisTexts | null {
  const valuesText = text.replace(DECORATION_PATTERN, '').trim().toLowerCase();
  return AXIS_LABEL_PATTERN.test(valuesText)
    ? splitLabelledValues(valuesText)
    : splitUnlabelledValues(valuesText);
}

/** Labels three unlabelled values that are in the order X Z Y. Returns any other text unchanged. */
export function labelXzyValues(text: string): string {
  const axes = /[xyz]/i.test(text) ? null : splitCoordinates(text);
  return axes?.y ? `X ${axes.x} Z ${axes.y} Y ${axes.z}` : text;
}

/** Used to guess columns, where a date must not pass for coordinates. */
export function isCoordinatesText(text: string): boolean {
  const axes =
    isNumberText(text) || DATE_PATTERN.test(text)
      ? null
      : splitCoordinates(text);
  return axes !== null && isNumberText(axes.x) && isNumberText(axes.z);
}
