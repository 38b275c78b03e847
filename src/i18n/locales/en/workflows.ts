export const workflows = { errors: {} };
