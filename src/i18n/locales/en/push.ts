export const push = { errors: {} };
