import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogueGrid } from '@/components/explore/catalogue-grid';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useClassCount } from '@/hooks/use-catalogue';
import type { ScreenProps } from '@/lib/navigation/routes';

export function ClassListScreen({ route }: ScreenProps<'ClassList'>): ReactNode {
  const { title, ...query } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: count } = useClassCount(query);
  const subtitle = count ? t('common.classCount', { count }) : undefined;
  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} left={<BackButton />} />}>
      <CatalogueGrid
        query={query}
        onSelect={({ id }) => navigation.navigate('ClassDetail', { classId: id })}
      />
    </Screen>
  );
}
