export const alarmErrorStatuses = {};
