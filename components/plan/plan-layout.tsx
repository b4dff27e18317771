import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SyncBanner } from '@/components/sync/sync-banner';
import { SyncRefreshControl } from '@/components/sync/sync-refresh-control';
import { ScreenScroll } from '@/components/ui/screen';
import { Column } from '@/components/ui/stack';
import { sizes, spacing } from '@/constants/theme';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = {
  /** Stays in view, below or beside `children`, however many weeks the plan has. */
  detail?: ReactNode;
  children: ReactNode;
};

export function PlanLayout({ detail, children }: Props): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <Column flex style={isWide && styles.sideBySide}>
      <Column flex>
        <ScreenScroll isFullWidth={Boolean(detail)} refreshControl={<SyncRefreshControl />}>
          <SyncBanner />
          {children}
        </ScreenScroll>
      </Column>
      {detail && (
        <View style={isWide ? styles.sidePane : styles.bottomPane}>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={isWide ? styles.sideContent : styles.bottomContent}
          >
            {detail}
          </ScrollView>
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sideBySide: { flexDirection: 'row' },
  sidePane: { width: '40%', minWidth: sizes.secondaryColumnMinWidth + spacing.insetTablet },
  sideContent: {
    gap: spacing.gapInline,
    paddingVertical: spacing.gapInline,
    paddingRight: spacing.insetTablet,
  },
  bottomPane: { maxHeight: '45%', borderTopWidth: 1, borderTopColor: colors.divider },
  bottomContent: {
    gap: spacing.gapInline,
    paddingVertical: spacing.gapInline,
    paddingHorizontal: spacing.insetScreen,
  },
}));
