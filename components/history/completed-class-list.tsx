import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CompletedClassRow } from '@/components/history/completed-class-row';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ScreenScroll } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { StateMessage } from '@/components/ui/state-message';
import { spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout } from '@/hooks/use-layout';
import { useToday } from '@/hooks/use-today';
import { useWorkoutHistory } from '@/hooks/use-workout-history';
import { getErrorMessage } from '@/lib/api/errors';

export function CompletedClassList(): ReactNode {
  const { t } = useTranslation();
  const { columnInset } = useLayout();
  const navigation = useAppNavigation();
  const today = useToday();
  const { completedClasses, hasOlderClasses, isLoading, error, loadOlderClasses } =
    useWorkoutHistory();

  if (completedClasses.length === 0 && !hasOlderClasses) {
    return (
      <ScreenScroll>
        <StateMessage
          icon="checkmark-done-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('history.findClass'), onPress: () => navigation.navigate('Explore') }}
        />
      </ScreenScroll>
    );
  }

  const footer = (
    <Column gap="gapInline" style={styles.footer}>
      {error && !isLoading ? <Banner tone="warning" message={getErrorMessage(error)} /> : null}
      {hasOlderClasses && (
        <Button
          label={t('history.loadOlder')}
          variant="tonal"
          size="small"
          isLoading={isLoading}
          onPress={loadOlderClasses}
        />
      )}
    </Column>
  );
  return (
    <FlashList
      data={completedClasses}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <CompletedClassRow
          completedClass={item}
          previousDate={completedClasses[index - 1]?.date}
          today={today}
        />
      )}
      ListFooterComponent={footer}
      onEndReached={hasOlderClasses && !error ? loadOlderClasses : undefined}
      contentContainerStyle={{ paddingHorizontal: columnInset }}
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingVertical: spacing.gapStack } });
