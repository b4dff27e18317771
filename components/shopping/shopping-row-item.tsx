import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from '@/components/ui/icon-button';
import { SelectionIndicator } from '@/components/ui/selection-indicator';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useShoppingEditor, useShoppingRow } from '@/hooks/use-shopping-list';
import { createThemedStyles } from '@/hooks/use-theme';
import { isDeepEqual } from '@/lib/collections';
import { formatRow } from '@/lib/shopping/formatting';
import type { ShoppingRow } from '@/lib/shopping/merging';

type ContentProps = { row: ShoppingRow; isEditing: boolean };

/** A row is deleted by a swipe, by its screen reader action, or by its button while editing. */
function RowContent({ row, isEditing }: ContentProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { toggleRow, deleteRows } = useShoppingEditor();
  const deleteRow = (): void => deleteRows([row]);
  const { name, quantity } = formatRow(row, t);
  const color = row.checked ? 'textSubtle' : 'textStrong';

  function renderSwipeAction(): ReactNode {
    return (
      <Touchable aria-hidden tabIndex={-1} onPress={deleteRow} style={styles.swipeAction}>
        <Text variant="labelMedium" color="white">
          {t('common.delete')}
        </Text>
      </Touchable>
    );
  }

  const checkbox = (
    <Touchable
      role="checkbox"
      aria-checked={row.checked}
      aria-label={quantity ? `${name}, ${quantity}` : name}
      accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'delete' && deleteRow()
      }
      onPress={() => toggleRow(row)}
      style={styles.checkbox}
    >
      <SelectionIndicator shape="checkbox" isSelected={row.checked} />
      <Row flex wrap align="baseline" style={styles.texts}>
        <Text color={color} style={[styles.name, row.checked && styles.checkedName]}>
          {name}
        </Text>
        {row.recipeCount > 1 && !row.checked && (
          <Text variant="bodySmall" color="textSubtle">
            {t('nutrition.recipes.count', { count: row.recipeCount })}
          </Text>
        )}
      </Row>
      <Text variant="labelMedium" color={color} style={styles.quantity}>
        {quantity}
      </Text>
    </Touchable>
  );

  return isEditing ? (
    <Row style={styles.row}>
      {checkbox}
      <IconButton
        icon="trash-outline"
        color="statusErrorText"
        label={t('shopping.deleteItem', { name })}
        onPress={deleteRow}
      />
    </Row>
  ) : (
    <Swipeable overshootRight={false} renderRightActions={renderSwipeAction}>
      <Row style={styles.row}>{checkbox}</Row>
    </Swipeable>
  );
}

// Every change merges the items into new row objects, so rows are compared by content.
const MemoizedRowContent = memo(RowContent, isDeepEqual);

type Props = { rowKey: string; isEditing: boolean };

export function ShoppingRowItem({ rowKey, isEditing }: Props): ReactNode {
  const row = useShoppingRow(rowKey);
  return row && <MemoizedRowContent row={row} isEditing={isEditing} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.cardBackground },
  checkbox: {
    flex: 1,
    minHeight: sizes.buttonLarge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gapStack,
    paddingHorizontal: spacing.insetCard,
    paddingVertical: spacing.gapInline,
  },
  texts: { columnGap: spacing.gapInline },
  name: { flexShrink: 1 },
  checkedName: { textDecorationLine: 'line-through' },
  quantity: { maxWidth: '40%', textAlign: 'right' },
  swipeAction: {
    justifyContent: 'center',
    paddingHorizontal: spacing.insetScreen,
    backgroundColor: colors.destructiveFill,
  },
}));
