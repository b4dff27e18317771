import * as z from 'zod/mini';

export const MAX_DISPLAY_NAME_LENGTH = 60;

/** An empty name is valid: the greeting then omits it. */
export const displayNameSchema = z.object({
  displayName: z.string().check(
    z.overwrite((name) => name.replace(/\s+/g, ' ').trim()),
    z.maxLength(MAX_DISPLAY_NAME_LENGTH),
  ),
});
