import {z} from 'zod';

import {locationYSchema, playerYSchema, xSchema, zSchema} from './coordinates';

/** The contents of the X, Y and Z inputs. */
export interface CoordinateTexts {
  x: string;
  y: string;
  z: string;
}

/** Decimals round down, as in the game. A comma is refused, because "1,234" is ambiguous. */
function createAxisTextSchema(axisLabel: string, axisSchema: z.ZodInt) {
  return z
    .string()
    .trim()
    .regex(/^[-−]?\d+(\.\d+)?$/, `Enter a whole number for ${axisLabel}.`)
    .transform(text => Math.floor(Number(text.replace('−', '-'))))
    .pipe(axisSchema);
}

export const locationCoordinateTextsSchema = z.object({
  x: createAxisTextSchema('X', xSchema),
  y: createAxisTextSchema('Y', locationYSchema),
  z: createAxisTextSchema('Z', zSchema),
});

export const playerCoordinateTextsSchema = locationCoordinateTextsSchema.extend(
  {
    y: createAxisTextSchema('Y', playerYSchema),
  },
);
