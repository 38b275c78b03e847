import type { workflows as english } from '../en/workflows';

export const workflows: typeof english = { errors: {} };
