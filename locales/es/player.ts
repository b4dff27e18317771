import type { player as english } from '@/locales/en/player';

export const player: typeof english = {};
