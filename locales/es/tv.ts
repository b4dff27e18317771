import type { tv as english } from '@/locales/en/tv';

export const tv: typeof english = {};
