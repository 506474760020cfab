import type {Category} from '@/models/category';
import {CATEGORY_STYLES} from '@/theme/categoryStyles';

import {IconCircle} from './IconCircle';

export function CategoryIcon({
  category,
  size,
}: {
  category: Category;
  size?: number;
}) {
  const {icon, color} = CATEGORY_STYLES[category];
  return <IconCircle icon={icon} solidColor={color} size={size} />;
}
