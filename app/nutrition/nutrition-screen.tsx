import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ArticleList } from '@/components/nutrition/article-list';
import { MealPlanView } from '@/components/nutrition/meal-plan-view';
import { RecipeBrowser } from '@/components/nutrition/recipe-browser';
import { CreateListButton } from '@/components/shopping/create-list-button';
import { ShoppingListButton } from '@/components/shopping/shopping-list-link';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useLayout } from '@/hooks/use-layout';
import { useMealPlan } from '@/hooks/use-menus';
import { useSelectedDate } from '@/hooks/use-selected-date';

const SECTIONS = ['recipes', 'mealPlans', 'tips'] as const;

export function NutritionScreen(): ReactNode {
  const { t } = useTranslation();
  const { screenInset } = useLayout();
  const isFocused = useIsFocused();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('recipes');
  const [searchText, setSearchText] = useState<string | null>(null);
  const [selectedDate, selectDate] = useSelectedDate();
  const { plan } = useMealPlan(selectedDate);
  const isSearching = searchText !== null;

  function openSearch(): void {
    setSection('recipes');
    setSearchText('');
  }

  function closeSearch(): void {
    setSearchText(null);
  }

  useBackHandler(isFocused && isSearching, closeSearch);

  const options = SECTIONS.map((value) => ({ value, label: t(`nutrition.sections.${value}`) }));
  const searchButton = isSearching ? (
    <IconButton icon="close" label={t('common.close')} onPress={closeSearch} />
  ) : (
    <IconButton icon="search-outline" label={t('nutrition.recipes.search')} onPress={openSearch} />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('common.tabs.Nutrition')}
          left={searchButton}
          right={<ShoppingListButton />}
        />
      }
      footer={section === 'mealPlans' && plan && <CreateListButton plan={plan} />}
    >
      <View style={{ paddingHorizontal: screenInset, paddingBottom: spacing.gapInline }}>
        {isSearching ? (
          <SearchField
            label={t('nutrition.recipes.searchLabel')}
            value={searchText}
            onChangeText={setSearchText}
            autoFocus
          />
        ) : (
          <SegmentedControl options={options} value={section} onChange={setSection} />
        )}
      </View>
      {section === 'recipes' && (
        <RecipeBrowser searchText={searchText} onCloseSearch={closeSearch} />
      )}
      {section === 'mealPlans' && (
        <MealPlanView selectedDate={selectedDate} onSelect={selectDate} />
      )}
      {section === 'tips' && <ArticleList />}
    </Screen>
  );
}
