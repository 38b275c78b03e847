import type { conversations as english } from '../en/conversations';

export const conversations: typeof english = { errors: {} };
