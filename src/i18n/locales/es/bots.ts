import type { bots as english } from '../en/bots';

export const bots: typeof english = { errors: {} };
