export const cardTemplates = { errors: {} };
