import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { darkTheme, sizes, spacing } from '@/constants/theme';
import { useIdentityRequest } from '@/dev/fake-identity-provider';
import { TestAccountList } from '@/dev/test-account-list';
import { useBackHandler } from '@/hooks/use-back-handler';

/** Replaces Apple's and Google's account dialogs. */
export function IdentityChooser(): ReactNode {
  const request = useIdentityRequest((state) => state.request);
  useBackHandler(request !== null, () => request?.resolve(null));
  if (!request) return null;

  const title = `Test ${request.providerName} accounts`;
  return (
    <ScrollView
      role="dialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim]}
      contentContainerStyle={styles.content}
    >
      <Card isPadded style={styles.card}>
        <Text role="heading" variant="sectionTitle">
          {title}
        </Text>
        <TestAccountList onSelect={request.resolve}>
          <ListRow
            title="Fail the sign-in"
            titleColor="statusErrorText"
            onPress={() => request.reject(new Error('The fake identity provider failed.'))}
          />
        </TestAccountList>
        <Button label="Cancel" variant="neutral" onPress={() => request.resolve(null)} />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: darkTheme.colors.sheetScrim },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.insetScreen },
  card: { width: '100%', maxWidth: sizes.dialogMaxWidth, alignSelf: 'center' },
});
