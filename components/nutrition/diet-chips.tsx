import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { HorizontalScroll } from '@/components/ui/horizontal-scroll';
import type { DietTag } from '@/lib/api/generated';
import { toggleItem } from '@/lib/collections';
import { DIET_TAGS } from '@/lib/nutrition/recipes';

type Props = { value: DietTag[]; onChange: (value: DietTag[]) => void };

export function DietChips({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <HorizontalScroll gap="gapInline">
      <Chip
        label={t('nutrition.recipes.allDiets')}
        isSelected={value.length === 0}
        onPress={() => onChange([])}
      />
      {DIET_TAGS.map((tag) => (
        <Chip
          key={tag}
          label={t(`nutrition.dietTags.${tag}`)}
          isSelected={value.includes(tag)}
          onPress={() => onChange(toggleItem(value, tag))}
        />
      ))}
    </HorizontalScroll>
  );
}
