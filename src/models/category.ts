import {z} from 'zod';

export const CATEGORIES = [
  'base',
  'village',
  'portal',
  'farm',
  'structure',
  'resource',
  'other',
] as const;
export const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const CATEGORY_LABELS: Record<Category, string> = {
  base: 'Base',
  village: 'Village',
  portal: 'Portal',
  farm: 'Farm',
  structure: 'Structure',
  resource: 'Resource',
  other: 'Other',
};
