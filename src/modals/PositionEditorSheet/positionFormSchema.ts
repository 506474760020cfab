import {z} from 'zod';

import {formatCoordinateTexts} from '@/domain/format/formatCoordinateTexts';
import {normalizeDegrees} from '@/domain/guidance/angles';
import {formatYaw} from '@/domain/guidance/text/directionText';
import type {CoordinateReading} from '@/models/coordinateReading';
import {playerCoordinateTextsSchema} from '@/models/coordinateText';
import {type Dimension, dimensionSchema} from '@/models/dimension';

/** Parses a yaw as F3 shows it into facingDeg. Empty text is an unknown facing. */
export const facingTextSchema = z
  .string()
  .trim()
  .regex(
    /^([-−]?\d{1,3}([.,]\d+)?)?$/,
    'Enter the facing as F3 shows it, like −92.5.',
  )
  .transform(text =>
    text === ''
      ? null
      : normalizeDegrees(Number(text.replace('−', '-').replace(',', '.'))),
  );

export const positionFormSchema = z.object({
  coordinates: playerCoordinateTextsSchema,
  dimension: dimensionSchema,
  facing: facingTextSchema,
});

export function createFormValues(
  reading: Omit<CoordinateReading, 'biome'> | null,
  defaultDimension: Dimension = 'overworld',
): z.input<typeof positionFormSchema> {
  const facingDeg = reading?.facingDeg ?? null;
  return {
    coordinates: formatCoordinateTexts(reading),
    dimension: reading?.dimension ?? defaultDimension,
    facing: facingDeg === null ? '' : formatYaw(facingDeg),
  };
}
