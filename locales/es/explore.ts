import type { explore as english } from '@/locales/en/explore';

export const explore: typeof english = {};
