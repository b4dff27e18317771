import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChapterList } from '@/components/player/chapter-list';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/use-back-handler';
import { createThemedStyles } from '@/hooks/use-theme';

/** The chapter list in full screen. It covers one side, so that the class stays in view. */
export function ChapterDrawer({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, right, bottom } = useSafeAreaInsets();
  useBackHandler(true, onClose);
  return (
    <Row flex align="stretch">
      <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      <View
        style={[styles.drawer, { paddingTop: top, paddingRight: right, paddingBottom: bottom }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Row justify="space-between">
            <Text role="heading" variant="sectionTitle">
              {t('player.chapters')}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </Row>
          <ChapterList onSelect={onClose} />
        </ScrollView>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.scrimLight },
  drawer: {
    width: '88%',
    maxWidth: sizes.dialogMaxWidth,
    backgroundColor: colors.screenBackground,
  },
  content: { gap: spacing.gapInline, padding: spacing.insetCard },
}));
