import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GoogleLogo } from '@/components/auth/google-logo';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { ProviderName } from '@/lib/auth/provider-sign-in';

const LOGO_SIZE = 20;

type Props = { name: ProviderName; isLoading: boolean; disabled: boolean; onPress: () => void };

export function ProviderButton({ name, isLoading, ...props }: Props): ReactNode {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const styles = useStyles();
  const appleColor = isDark ? 'black' : 'white';
  const color = name === 'Apple' ? appleColor : 'textStrong';
  const logo =
    name === 'Apple' ? (
      <Icon name="logo-apple" size={LOGO_SIZE} color={color} />
    ) : (
      <GoogleLogo size={LOGO_SIZE} />
    );
  return (
    <Touchable
      {...props}
      aria-label={t('profile.providers.continueWith', { name })}
      aria-busy={isLoading}
      style={[styles.button, name === 'Apple' ? styles.apple : styles.google]}
    >
      {isLoading ? <Spinner color={color} /> : logo}
      <Text variant="label" color={color}>
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  button: {
    flexGrow: 1,
    minWidth: '45%',
    minHeight: sizes.buttonLarge,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gapInline,
    paddingHorizontal: spacing.gapStack,
    borderRadius: radii.button,
  },
  apple: { backgroundColor: isDark ? colors.white : colors.black },
  google: { borderWidth: 1, borderColor: colors.outline, backgroundColor: colors.screenBackground },
}));
