import * as z from 'zod/mini';

export const MAX_SHOPPING_ITEMS = 500;
export const MAX_ITEM_NAME_LENGTH = 80;

export const manualItemSchema = z.object({
  name: z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_ITEM_NAME_LENGTH)),
});
