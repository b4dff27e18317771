import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { SwitchIndicator } from '@/components/ui/selection-indicator';
import { Column } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { sizes, spacing, type ColorName } from '@/constants/theme';

type Props = Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-label' | 'onPress'> & {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Defaults to a chevron if the row can be pressed. Pass null for nothing. */
  trailing?: ReactNode;
};

export function ListRow({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  trailing,
  ...props
}: Props): ReactNode {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="textSubtle" />;
  return (
    <Container {...props} style={styles.row}>
      {leading}
      <Column flex>
        <Text variant="label" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSubtle">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text variant="bodySmall" color="textSubtle" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

type SwitchRowProps = Pick<Props, 'title' | 'subtitle' | 'value' | 'leading'> & {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.buttonLarge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gapStack,
    paddingHorizontal: spacing.insetCard,
    paddingVertical: spacing.gapStack,
  },
  value: { maxWidth: '40%', textAlign: 'right' },
});
