import { navigateByDirection, setFocus } from '@noriginmedia/norigin-spatial-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/stack';
import { spacing } from '@/constants/theme';
import { useMemberState } from '@/hooks/use-account';
import { useIsOnline } from '@/hooks/use-is-online';
import { FocusGroup } from '@/tv/components/focus/focus-group';
import { MemberAvatar } from '@/tv/components/home/member-avatar';
import { Notice } from '@/tv/components/ui/notice';
import { TabButton } from '@/tv/components/ui/tab-button';
import { Wordmark } from '@/tv/components/ui/wordmark';
import { tvSizes } from '@/tv/constants';
import { TV_TABS, type TvTab } from '@/tv/lib/routes';

/** Moves the focus to `tab`, which selects it. */
export function focusTab(tab: TvTab): void {
  void setFocus(tab);
}

function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hasSyncError = useMemberState((state) => state.syncError !== null);
  if (isOnline && !hasSyncError) return null;
  const state = isOnline ? 'unreachable' : 'offline';
  const message = [t(`sync.${state}`), t(`sync.${state}Hint`)].join(' ');
  return <Notice tone="warning" icon="cloud-offline-outline" message={message} />;
}

type Props = { selectedTab: TvTab; onSelect: (tab: TvTab) => void };

export function TopBar({ selectedTab, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="gapSection" style={styles.bar}>
      <Wordmark />
      <FocusGroup role="tablist" style={styles.tabs}>
        {TV_TABS.map((tab) => (
          <TabButton
            key={tab}
            focusKey={tab}
            label={t(`common.tabs.${tab}`)}
            isSelected={tab === selectedTab}
            onSelect={() => onSelect(tab)}
            onPress={() => void navigateByDirection('down')}
          />
        ))}
      </FocusGroup>
      <ConnectionNotice />
      <MemberAvatar size={tvSizes.badge} variant="tvLabel" />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { zIndex: 1, paddingHorizontal: spacing.insetTv },
  tabs: { flex: 1, flexDirection: 'row', gap: spacing.gapInline, marginLeft: spacing.gapTv },
});
