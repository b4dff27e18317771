import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CompletedClassList } from '@/components/history/completed-class-list';
import { HistoryOverview } from '@/components/history/history-overview';
import { Screen } from '@/components/ui/screen';
import { BackButton, ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';

const TABS = ['overview', 'classes'] as const;

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { columnInset } = useLayout();
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');
  return (
    <Screen header={<ScreenHeader title={t('history.title')} left={<BackButton />} />}>
      <View style={{ paddingHorizontal: columnInset, paddingVertical: spacing.gapTight }}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`history.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'overview' ? <HistoryOverview /> : <CompletedClassList />}
    </Screen>
  );
}
