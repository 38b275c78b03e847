export const commandErrorStatuses = {};
