import {z} from 'zod';

export const DIMENSIONS = ['overworld', 'nether', 'end'] as const;
export const dimensionSchema = z.enum(DIMENSIONS);
export type Dimension = z.infer<typeof dimensionSchema>;

export const DIMENSION_LABELS: Record<Dimension, string> = {
  overworld: 'Overworld',
  nether: 'Nether',
  end: 'End',
};
