import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import type { MealSlot, RecipeSummary } from '@/lib/api/generated';

type Props = { recipe: RecipeSummary; slot?: MealSlot; hasEnergy?: boolean };

/** A line such as "Vegan · 20 min". It starts with `slot`, or else with the first diet tag. */
export function RecipeMetadata({ recipe, slot, hasEnergy }: Props): ReactNode {
  const { t } = useTranslation();
  const [dietTag] = recipe.dietTags;
  const label = slot ? t(`nutrition.slots.${slot}`) : dietTag && t(`nutrition.dietTags.${dietTag}`);
  return (
    <Text variant="bodySmall" color="textSubtle">
      {label ? (
        <>
          <Text variant="bodySmallStrong" color={slot ? 'brandText' : 'statusSuccessText'}>
            {label}
          </Text>
          {' · '}
        </>
      ) : null}
      {t('common.minutes', { count: recipe.durationMin })}
      {hasEnergy && ` · ${t('nutrition.kcal', { count: recipe.kcal })}`}
    </Text>
  );
}
