import type { ReactNode } from 'react';

import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = TouchableProps & { isSelected: boolean };

/** A selectable card. It is a radio button unless `role` says otherwise. */
export function OptionCard({ isSelected, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      {...props}
      style={[styles.card, isSelected && styles.selected, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gapStack,
    padding: spacing.insetCard,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
  },
  // A shadow thickens the border without changing the layout.
  selected: {
    borderColor: colors.brandFill,
    backgroundColor: colors.brandTint,
    boxShadow: `0 0 0 1px ${colors.brandFill}`,
  },
}));
