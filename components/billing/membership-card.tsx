import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Logo } from '@/components/ui/logo';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { useMembership } from '@/hooks/use-membership';
import { useTheme } from '@/hooks/use-theme';

export function MembershipCard({ onPress }: { onPress?: () => void }): ReactNode {
  const { colors } = useTheme();
  const { title, summary } = useMembership();
  const Container = onPress ? Touchable : View;
  return (
    <Container accessible onPress={onPress}>
      <LinearGradient
        colors={[colors.brandDeep, colors.brandFill]}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.card}
      >
        <Logo color="textOnBrand" />
        <Column flex>
          <Text variant="label" color="textOnBrand">
            {title}
          </Text>
          <Text variant="bodySmall" color="textOnBrand">
            {summary}
          </Text>
        </Column>
        {onPress && <Icon name="chevron-forward" size={18} color="textOnBrand" />}
      </LinearGradient>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gapStack,
    padding: spacing.insetCard,
    borderRadius: radii.card,
  },
});
