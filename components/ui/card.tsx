import { Children, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';

type Props = ViewProps & { isPadded?: boolean; isPanel?: boolean };

export function Card({ isPadded, isPanel, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[styles.card, isPadded && styles.padded, isPanel && styles.panel, style]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card with a divider between each of its children. */
export function RowGroup({ children, ...props }: Props): ReactNode {
  return (
    <Card {...props}>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.cardBackground,
  },
  padded: { gap: spacing.gapStack, padding: spacing.insetCard },
  panel: { backgroundColor: colors.panelBackground },
  divider: { height: 1, backgroundColor: colors.divider },
}));
