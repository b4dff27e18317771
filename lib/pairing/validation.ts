import * as z from 'zod/mini';

export const CODE_LENGTH = 6;

export const pairingSchema = z.object({ code: z.string().check(z.length(CODE_LENGTH)) });

export type PairingValues = z.infer<typeof pairingSchema>;

/** Returns the first `CODE_LENGTH` letters and digits of `text`, in upper case. */
export function normalizeCode(text: string): string {
  // NFKD maps accented and full-width characters to their ASCII base.
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
}

/** Returns true if `code` has a character that the server's alphabet omits as ambiguous. */
export function hasAmbiguousCharacter(code: string): boolean {
  return /[0O1IL]/.test(code);
}
