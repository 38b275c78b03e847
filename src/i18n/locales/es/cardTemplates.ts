import type { cardTemplates as english } from '../en/cardTemplates';

export const cardTemplates: typeof english = { errors: {} };
