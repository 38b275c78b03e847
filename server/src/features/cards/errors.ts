export const cardErrorStatuses = {};
