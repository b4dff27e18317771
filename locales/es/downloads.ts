import type { downloads as english } from '@/locales/en/downloads';

export const downloads: typeof english = {};
