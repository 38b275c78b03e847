export const alarms = { errors: {} };
