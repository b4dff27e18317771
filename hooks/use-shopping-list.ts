import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useAccount, useMemberData, useQueueOperation } from '@/hooks/use-account';
import type { ShoppingItem, ShoppingItemContent, Snapshot } from '@/lib/api/generated';
import type { DateKey } from '@/lib/dates/date-key';
import { showToast } from '@/lib/feedback/toast';
import { replaceMenuItems, upsertItems } from '@/lib/shopping/items';
import { mergeIngredients, type ShoppingRow } from '@/lib/shopping/merging';
import { MAX_SHOPPING_ITEMS } from '@/lib/shopping/validation';
import { selectMemberData } from '@/lib/sync/member-store';

const rowsByItems = new WeakMap<ShoppingItem[], ShoppingRow[]>();

/** Merges once for each `shoppingItems` array, however many components read the rows. */
function selectShoppingRows({ shoppingItems }: Snapshot): ShoppingRow[] {
  const rows = rowsByItems.get(shoppingItems) ?? mergeIngredients(shoppingItems);
  rowsByItems.set(shoppingItems, rows);
  return rows;
}

export function useShoppingRows(): { rows: ShoppingRow[]; checkedRows: ShoppingRow[] } {
  const rows = useMemberData(selectShoppingRows);
  return { rows, checkedRows: rows.filter((row) => row.checked) };
}

/** Returns undefined once the row has been deleted. */
export function useShoppingRow(rowKey: string): ShoppingRow | undefined {
  return useMemberData((data) => selectShoppingRows(data).find(({ key }) => key === rowKey));
}

/** Returns the week of the menu that is on the shopping list, or null. */
export function useShoppingWeekStart(): DateKey | null {
  return useMemberData(
    (data) => data.shoppingItems.find((item) => item.weekStart)?.weekStart ?? null,
  );
}

type ShoppingEditor = {
  /** Returns false, and shows an error, if `contents` would exceed `MAX_SHOPPING_ITEMS`. */
  addItems: (contents: ShoppingItemContent[]) => boolean;
  /** Like `addItems`, and removes the items of any other menu. */
  replaceMenu: (contents: ShoppingItemContent[]) => boolean;
  toggleRow: (row: ShoppingRow) => void;
  deleteRows: (rows: ShoppingRow[]) => void;
};

export function useShoppingEditor(): ShoppingEditor {
  const { t } = useTranslation();
  const { memberStore } = useAccount();
  const queueOperation = useQueueOperation();
  // Reading the items on demand keeps a change to one row from re-rendering every row.
  const getItems = (): ShoppingItem[] => selectMemberData(memberStore.getState()).shoppingItems;

  function checkCapacity(resultingItems: ShoppingItem[]): boolean {
    const hasCapacity = resultingItems.length <= MAX_SHOPPING_ITEMS;
    if (!hasCapacity) showToast(t('shopping.full'), 'error');
    return hasCapacity;
  }

  function setChecked(ids: string[], checked: boolean): void {
    queueOperation({ type: 'checkShoppingItems', operationId: randomUUID(), ids, checked });
  }

  return {
    addItems: (items) => {
      if (!checkCapacity(upsertItems(getItems(), items))) return false;
      queueOperation({ type: 'saveShoppingItems', operationId: randomUUID(), items });
      // An item that is added again becomes unchecked.
      const checkedIds = getItems()
        .filter(({ id, checked }) => checked && items.some((item) => item.id === id))
        .map(({ id }) => id);
      if (checkedIds.length > 0) setChecked(checkedIds, false);
      return true;
    },
    replaceMenu: (items) => {
      if (!checkCapacity(replaceMenuItems(getItems(), items))) return false;
      queueOperation({ type: 'replaceMenuShoppingItems', operationId: randomUUID(), items });
      return true;
    },
    toggleRow: ({ itemIds: ids, checked }) => {
      void Haptics.selectionAsync();
      setChecked(ids, !checked);
    },
    deleteRows: (rows) => {
      const ids = rows.flatMap((row) => row.itemIds);
      queueOperation({ type: 'deleteShoppingItems', operationId: randomUUID(), ids });
    },
  };
}
