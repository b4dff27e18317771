import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SignInForm } from '@/components/auth/sign-in-form';
import { Artwork } from '@/components/ui/artwork';
import { Banner } from '@/components/ui/banner';
import { Logo } from '@/components/ui/logo';
import { Screen } from '@/components/ui/screen';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { welcomeArtwork } from '@/constants/artwork';
import { radii, sizes, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useKeyboardScroll } from '@/hooks/use-keyboard-scroll';
import { useLayout } from '@/hooks/use-layout';
import { createThemedStyles } from '@/hooks/use-theme';
import { useSession } from '@/lib/auth/session';

const MIN_ARTWORK_HEIGHT = 180;

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const { isLandscape, isNarrow, isWide, isTall, columnInset } = useLayout();
  const wasRevoked = useSession((session) => session.wasRevoked);
  const keyboardScroll = useKeyboardScroll();
  const isSideBySide = isWide && isLandscape;

  return (
    <Screen>
      {isFocused && !isSideBySide && <StatusBar style="dark" />}
      <ScrollView
        {...keyboardScroll}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isSideBySide && styles.sideBySide]}
      >
        <View style={styles.artwork}>
          <Artwork
            source={welcomeArtwork}
            contentPosition={{ top: isTall ? '75%' : '30%', left: '50%' }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Column
          gap="gapInline"
          style={
            isSideBySide
              ? styles.sidePanel
              : [styles.bottomPanel, { paddingHorizontal: columnInset }]
          }
        >
          <Column gap="gapTight">
            <Row gap="gapTight">
              <Logo size={24} />
              <Text variant="sectionTitle">{t('common.appName')}</Text>
            </Row>
            <Text role="heading" variant={isNarrow ? 'headline' : 'display'}>
              {t('auth.headline')}
            </Text>
            <Text>{t('auth.tagline')}</Text>
          </Column>
          {wasRevoked && <Banner tone="info" message={t('auth.sessionEnded')} />}
          <SignInForm onLinkSent={(email) => navigation.navigate('CheckEmail', { email })} />
        </Column>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: { flexGrow: 1 },
  sideBySide: { flexDirection: 'row' },
  artwork: { flexGrow: 1, minHeight: MIN_ARTWORK_HEIGHT },
  bottomPanel: {
    marginTop: -radii.sheet,
    paddingTop: spacing.insetScreen,
    paddingBottom: spacing.gapStack,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.screenBackground,
  },
  sidePanel: { width: sizes.dialogMaxWidth, justifyContent: 'center', margin: spacing.insetTablet },
}));
