import {useController} from 'react-hook-form';

import {Chip} from '@/components/Chip';
import {Section} from '@/components/Section';
import {CATEGORIES, CATEGORY_LABELS} from '@/models/category';
import {CATEGORY_STYLES} from '@/theme/categoryStyles';

import type {LocationForm} from '../locationFormSchema';
import * as S from '../LocationFormScreen.style';

export function CategoryField({form: {control}}: {form: LocationForm}) {
  const {field} = useController({control, name: 'category'});
  return (
    <Section label="Place type">
      <S.ChipGroup role="radiogroup" aria-label="Place type">
        {CATEGORIES.map(category => (
          <Chip
            key={category}
            role="radio"
            label={CATEGORY_LABELS[category]}
            icon={CATEGORY_STYLES[category].icon}
            iconColor={
              category === field.value
                ? undefined
                : CATEGORY_STYLES[category].color
            }
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </S.ChipGroup>
    </Section>
  );
}
