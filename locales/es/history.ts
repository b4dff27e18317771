import type { history as english } from '@/locales/en/history';

export const history: typeof english = {};
