import type { billing as english } from '@/locales/en/billing';

export const billing: typeof english = {};
