import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/segmented-control';
import { Column, Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { Recipe, RecipeIngredient } from '@/lib/api/generated';
import { scaleIngredients } from '@/lib/nutrition/recipes';
import { formatQuantity, getIngredientName } from '@/lib/shopping/formatting';

const SECTIONS = ['ingredients', 'steps'] as const;
const STEP_BADGE_SIZE = 28;

function IngredientRow({ ingredient }: { ingredient: RecipeIngredient }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row accessible role="listitem" gap="gapStack" style={styles.row}>
      <Text color="textStrong" style={styles.text}>
        {getIngredientName(ingredient, [ingredient])}
      </Text>
      <Text variant="labelMedium" color="textSubtle">
        {formatQuantity(ingredient, t)}
      </Text>
    </Row>
  );
}

function StepRow({ stepNumber, text }: { stepNumber: number; text: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row accessible role="listitem" align="flex-start" gap="gapStack" style={styles.row}>
      <Column align="center" justify="center" style={styles.badge}>
        <Text variant="labelMedium" color="brandText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {stepNumber}
        </Text>
      </Column>
      <Text variant="article" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

type Props = { recipe: Recipe; servings: number };

export function RecipeMethod({ recipe, servings }: Props): ReactNode {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('ingredients');
  const options = SECTIONS.map((value) => ({ value, label: t(`nutrition.recipe.${value}`) }));
  return (
    <Column gap="gapTight">
      <SegmentedControl options={options} value={section} onChange={setSection} />
      <View role="list">
        {section === 'ingredients'
          ? scaleIngredients(recipe, servings).map((ingredient, index) => (
              <IngredientRow key={index} ingredient={ingredient} />
            ))
          : recipe.steps.map((text, index) => (
              <StepRow key={index} stepNumber={index + 1} text={text} />
            ))}
      </View>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { paddingVertical: spacing.gapStack, borderBottomWidth: 1, borderColor: colors.divider },
  text: { flex: 1 },
  badge: {
    width: STEP_BADGE_SIZE,
    height: STEP_BADGE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.brandTint,
  },
}));
