export const bots = { errors: {} };
