import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Logo } from '@/components/ui/logo';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { darkTheme, radii, spacing } from '@/constants/theme';
import { useMembership } from '@/hooks/use-membership';
import { tvSizes } from '@/tv/constants';

export function MembershipPanel(): ReactNode {
  const { title, summary } = useMembership();
  return (
    <LinearGradient
      colors={[darkTheme.colors.brandDeep, darkTheme.colors.brandFill]}
      start={[0, 0]}
      end={[1, 0]}
      style={styles.panel}
    >
      <Logo size={tvSizes.button} color="textOnBrand" />
      <Column flex gap="gapTight">
        <Text variant="tvSection" color="textOnBrand">
          {title}
        </Text>
        <Text variant="tvBody" color="textOnBrand">
          {summary}
        </Text>
      </Column>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.insetTablet,
    padding: spacing.gapTv,
    borderRadius: radii.sheet,
  },
});
