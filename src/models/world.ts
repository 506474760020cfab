import {z} from 'zod';

import {idSchema, timestampSchema} from './common';

export const MAX_WORLD_NAME_LENGTH = 40;

export const EDITIONS = ['java', 'bedrock'] as const;
export type Edition = (typeof EDITIONS)[number];

export const EDITION_LABELS: Record<Edition, string> = {
  java: 'Java',
  bedrock: 'Bedrock',
};

export const worldSchema = z.object({
  id: idSchema,
  name: z
    .string()
    .trim()
    .min(1, 'Give your world a name.')
    .max(
      MAX_WORLD_NAME_LENGTH,
      `Keep the name to ${MAX_WORLD_NAME_LENGTH} characters.`,
    ),
  edition: z.enum(EDITIONS),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  lastUsedAt: timestampSchema.nullable(),
});
export type World = z.infer<typeof worldSchema>;
