import type { pairing as english } from '@/locales/en/pairing';

export const pairing: typeof english = {};
