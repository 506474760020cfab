import {z} from 'zod';

/** The version of the key-value store and of recovery snapshots. */
export const STORE_FORMAT_VERSION = 1;

const newerFormatSchema = z.object({
  formatVersion: z.int().gt(STORE_FORMAT_VERSION),
});

/** The data was written by a later release and must not be modified. */
export class NewerFormatError extends Error {}

/** Parses a manifest or a snapshot. The version is checked first, since a newer one may have any shape. */
export function parseVersionedJson<Output>(
  text: string,
  schema: z.ZodType<Output>,
): Output {
  const json = JSON.parse(text);
  if (newerFormatSchema.safeParse(json).success) {
    throw new NewerFormatError(
      `formatVersion must be at most ${STORE_FORMAT_VERSION}, received ${json.formatVersion}`,
    );
  }
  return schema.parse(json);
}
