import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '@/components/ui/spinner';
import { FocusScope } from '@/tv/components/focus/focus-scope';

export function LoadingScreen({ onBack }: { onBack: () => void }): ReactNode {
  return (
    <FocusScope keyHandlers={{ back: onBack }}>
      <View style={styles.spinner}>
        <Spinner size="large" />
      </View>
    </FocusScope>
  );
}

const styles = StyleSheet.create({ spinner: { margin: 'auto', transform: [{ scale: 2 }] } });
