import {
  checkShoppingItems,
  deleteShoppingItems,
  replaceMenuShoppingItems,
  saveShoppingItems,
  type ShoppingCheckUpdate,
  type ShoppingItemBatch,
  type ShoppingItemSelection,
} from '@/lib/api/generated';
import { replaceMenuItems, upsertItems } from '@/lib/shopping/items';
import type { OperationHandler } from '@/lib/sync/operation-handler';

const saveItems: OperationHandler<ShoppingItemBatch> = {
  applyLocally: (snapshot, { items }) => ({
    ...snapshot,
    shoppingItems: upsertItems(snapshot.shoppingItems, items),
  }),
  sendToServer: async ({ operationId, items }) => {
    await saveShoppingItems({ body: { operationId, items } });
  },
};

// It has no replacement key, because queued checks refer to the items that it creates.
const replaceMenu: OperationHandler<ShoppingItemBatch> = {
  applyLocally: (snapshot, { items }) => ({
    ...snapshot,
    shoppingItems: replaceMenuItems(snapshot.shoppingItems, items),
  }),
  sendToServer: async ({ operationId, items }) => {
    await replaceMenuShoppingItems({ body: { operationId, items } });
  },
};

const checkItems: OperationHandler<ShoppingCheckUpdate> = {
  getReplacementKey: ({ ids }) => ids.join(),
  applyLocally: (snapshot, { ids, checked }) => ({
    ...snapshot,
    shoppingItems: snapshot.shoppingItems.map((item) =>
      ids.includes(item.id) ? { ...item, checked } : item,
    ),
  }),
  sendToServer: async ({ operationId, ids, checked }) => {
    await checkShoppingItems({ body: { operationId, ids, checked } });
  },
};

const deleteItems: OperationHandler<ShoppingItemSelection> = {
  applyLocally: (snapshot, { ids }) => ({
    ...snapshot,
    shoppingItems: snapshot.shoppingItems.filter(({ id }) => !ids.includes(id)),
  }),
  sendToServer: async ({ operationId, ids }) => {
    await deleteShoppingItems({ body: { operationId, ids } });
  },
};

export const shoppingHandlers = {
  saveShoppingItems: saveItems,
  replaceMenuShoppingItems: replaceMenu,
  checkShoppingItems: checkItems,
  deleteShoppingItems: deleteItems,
};
