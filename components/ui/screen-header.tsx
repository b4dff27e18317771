import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/stack';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/text';
import { sizes, spacing } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useLayout } from '@/hooks/use-layout';

type Props = { title: string; subtitle?: string; left?: ReactNode; right?: ReactNode };

export function ScreenHeader({ title, subtitle, left, right }: Props): ReactNode {
  const { screenInset } = useLayout();
  const textProps = {
    numberOfLines: 1,
    isCentered: true,
    maxFontSizeMultiplier: COMPACT_FONT_SCALE,
  };
  return (
    <Row style={[styles.bar, { paddingHorizontal: screenInset - spacing.gapStack }]}>
      <Row style={styles.side}>{left}</Row>
      <Column style={styles.titles}>
        <Text role="heading" variant="header" {...textProps}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" color="textSubtle" {...textProps}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row justify="flex-end" style={styles.side}>
        {right}
      </Row>
    </Row>
  );
}

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />;
}

export function CloseButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />;
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.headerBar },
  side: { flex: 1, minWidth: sizes.touchTarget },
  titles: { flexShrink: 1 },
});
