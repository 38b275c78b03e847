export const pushErrorStatuses = {};
