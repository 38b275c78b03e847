export const cards = { errors: {} };
