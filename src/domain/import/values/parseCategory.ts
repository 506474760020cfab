import {CATEGORIES, type Category} from '@/models/category';

const CATEGORIES_BY_NAME = new Map<string, Category>(
  CATEGORIES.flatMap(category => [
    [category, category],
    [`${category}s`, category],
  ]),
);

/** Accepts a category's singular or plural name in any case. */
export function parseCategory(text: string): Category | undefined {
  return CATEGORIES_BY_NAME.get(text.toLowerCase());
}
