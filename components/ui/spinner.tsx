import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';

type Props = { size?: 'small' | 'large'; color?: ColorName };

export function Spinner({ size = 'small', color = 'brandText' }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors[color]} />;
}
