import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/text';
import { fontFamilies, type TextVariant } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import type { ClassItem } from '@/lib/api/generated';

type Props = {
  classItem: ClassItem;
  /** Follow the discipline. The default is the duration. */
  details?: string[];
  variant?: TextVariant;
};

/** A line such as "Pilates · 30 min", with the discipline in its colour. */
export function ClassMetadata({ classItem, details, variant = 'bodySmall' }: Props): ReactNode {
  const { t } = useTranslation();
  const { disciplines } = useTheme();
  const { disciplineId, durationMin } = classItem;
  const parts = details ?? [t('common.minutes', { count: durationMin })];
  return (
    <Text variant={variant} color="textSubtle">
      <Text
        variant={variant}
        style={{ fontFamily: fontFamilies.semiBold, color: disciplines[disciplineId].text }}
      >
        {t(`classes.disciplines.${disciplineId}`)}
      </Text>
      {parts.map((part) => ` · ${part}`).join('')}
    </Text>
  );
}
