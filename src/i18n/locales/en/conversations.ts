export const conversations = { errors: {} };
