import type { programs as english } from '@/locales/en/programs';

export const programs: typeof english = {};
