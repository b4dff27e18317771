import type { nutrition as english } from '@/locales/en/nutrition';

export const nutrition: typeof english = {};
