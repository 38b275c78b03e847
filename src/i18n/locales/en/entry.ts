export const entry = { errors: {} };
