import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { darkTheme, radii, sizes, spacing } from '@/constants/theme';
import { IdentityChooser } from '@/dev/identity-chooser';
import { BillingSection } from '@/dev/panel/billing-section';
import { NotifierSection } from '@/dev/panel/notifier-section';
import { SignInSection } from '@/dev/panel/sign-in-section';
import { StorageSection } from '@/dev/panel/storage-section';
import { ThemeContext } from '@/hooks/use-theme';
import { useSession } from '@/lib/auth/session';

/** Controls for the fakes. Its trigger is in the screen's margin, where it covers no content. */
export function DevPanel(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const account = useSession((session) => session.account);
  const closePanel = (): void => setIsOpen(false);
  return (
    <ThemeContext value={darkTheme}>
      <Touchable
        testID="dev-panel-trigger"
        aria-label="Developer tools"
        hitSlop={spacing.gapInline}
        onPress={() => setIsOpen(true)}
        style={styles.trigger}
      >
        <Icon name="code-slash" size={12} color="white" />
        {!account && (
          <Text variant="labelSmall" style={styles.triggerLabel}>
            Test accounts and mail
          </Text>
        )}
      </Touchable>
      {isOpen && (
        <View role="dialog" aria-modal aria-label="Developer tools" style={StyleSheet.absoluteFill}>
          <SafeAreaProvider>
            <SafeAreaView style={styles.panel}>
              <ScreenHeader
                title="Developer tools"
                right={
                  <IconButton icon="close" label="Close developer tools" onPress={closePanel} />
                }
              />
              <ScrollView contentContainerStyle={styles.content}>
                {account ? (
                  <BillingSection account={account} />
                ) : (
                  <SignInSection onSignIn={closePanel} />
                )}
                <NotifierSection />
                <StorageSection />
              </ScrollView>
            </SafeAreaView>
          </SafeAreaProvider>
        </View>
      )}
      <IdentityChooser />
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  trigger: {
    position: 'absolute',
    top: '14%',
    right: 0,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.gapLine,
    borderTopLeftRadius: radii.checkbox,
    borderBottomLeftRadius: radii.checkbox,
    backgroundColor: darkTheme.colors.scrimStrong,
  },
  triggerLabel: { paddingHorizontal: spacing.gapTight },
  panel: { flex: 1, backgroundColor: darkTheme.colors.screenBackground },
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.gapStack,
    padding: spacing.insetScreen,
  },
});
