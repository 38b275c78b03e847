export const messageErrorStatuses = {};
