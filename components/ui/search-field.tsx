import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/stack';
import { radii, sizes, spacing, typography } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const MAX_QUERY_LENGTH = 100;

type Props = {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChangeText, autoFocus }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="gapTight" style={styles.field}>
      <Icon name="search-outline" size={20} color="textSubtle" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSubtle}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSubtle"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    paddingLeft: spacing.gapStack,
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.gapTight,
    fontFamily: typography.paragraph.fontFamily,
    fontSize: typography.paragraph.fontSize,
    color: colors.textStrong,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
