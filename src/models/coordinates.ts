import {z} from 'zod';

import type {Dimension} from './dimension';

export const MAX_HORIZONTAL_COORDINATE = 30_000_000;
export const MIN_LOCATION_Y = -64;
export const MAX_LOCATION_Y = 320;
/** Sea level. Applied when a source has no Y. */
export const DEFAULT_Y = 64;

export const AXES = ['x', 'y', 'z'] as const;
export type Axis = (typeof AXES)[number];

export interface HorizontalPoint {
  x: number;
  z: number;
}

export interface Coordinates extends HorizontalPoint {
  y: number;
}

export interface WorldPoint extends Coordinates {
  dimension: Dimension;
}

function createAxisSchema(axisLabel: string, minimum: number, maximum: number) {
  const rangeMessage = `${axisLabel} goes from −${-minimum} to ${maximum}.`;
  return z
    .int(`Enter a whole number for ${axisLabel}.`)
    .min(minimum, rangeMessage)
    .max(maximum, rangeMessage)
    .overwrite(value => value + 0); // -0 + 0 is +0.
}

function createUnrestrictedAxisSchema(axisLabel: string) {
  return createAxisSchema(
    axisLabel,
    -MAX_HORIZONTAL_COORDINATE,
    MAX_HORIZONTAL_COORDINATE,
  );
}

export const xSchema = createUnrestrictedAxisSchema('X');
export const zSchema = createUnrestrictedAxisSchema('Z');
export const locationYSchema = createAxisSchema(
  'Y',
  MIN_LOCATION_Y,
  MAX_LOCATION_Y,
);
/** A player can fly above, or fall below, the range of a saved location. */
export const playerYSchema = createUnrestrictedAxisSchema('Y');
