import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { requestConfirmation } from '@/lib/feedback/confirmation';
import { FocusGroup } from '@/tv/components/focus/focus-group';
import { FocusScope } from '@/tv/components/focus/focus-scope';
import { focusTab, TopBar } from '@/tv/components/home/top-bar';
import { exitApp } from '@/tv/lib/platform';
import type { TvTab } from '@/tv/lib/routes';
import { BoardTab } from '@/tv/screens/board-tab';
import { ExploreTab } from '@/tv/screens/explore-tab';
import { ProfileTab } from '@/tv/screens/profile-tab';

const CONTENT_FOCUS_KEY = 'home-content';
const TAB_COMPONENTS = { Board: BoardTab, Explore: ExploreTab, Profile: ProfileTab };

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [selectedTab, setSelectedTab] = useState<TvTab>('Board');
  const TabContent = TAB_COMPONENTS[selectedTab];

  async function handleBack(): Promise<void> {
    if (selectedTab !== 'Board') return focusTab('Board');
    const isConfirmed = await requestConfirmation({
      title: t('tv.exit.title'),
      message: t('tv.exit.message'),
      confirmLabel: t('tv.exit.confirm'),
    });
    if (isConfirmed) exitApp();
  }

  return (
    <FocusScope
      isCovered={!isFocused}
      initialFocusKey={CONTENT_FOCUS_KEY}
      keyHandlers={{ back: () => void handleBack() }}
    >
      <TopBar selectedTab={selectedTab} onSelect={setSelectedTab} />
      <FocusGroup focusKey={CONTENT_FOCUS_KEY} style={styles.content}>
        <TabContent />
      </FocusGroup>
    </FocusScope>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
