import * as z from 'zod/mini';

export const signInSchema = z.object({
  isDisclaimerAccepted: z.boolean().check(z.refine((isAccepted) => isAccepted)),
  email: z.pipe(
    z.string().check(z.trim(), z.maxLength(254)),
    z.email({ pattern: /^[^\s@]+@[^\s@]+\.[^\s@.]+$/ }),
  ),
});

export type SignInValues = z.infer<typeof signInSchema>;
