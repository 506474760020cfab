import {z} from 'zod';

export const idSchema = z.guid();

/** UTC with milliseconds, so that timestamps sort by string comparison. */
export const timestampSchema = z.iso
  .datetime({offset: true})
  .overwrite(timestamp => new Date(timestamp).toJSON() ?? timestamp);
