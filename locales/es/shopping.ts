import type { shopping as english } from '@/locales/en/shopping';

export const shopping: typeof english = {};
