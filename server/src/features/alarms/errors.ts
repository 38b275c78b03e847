export const alarmErrorStatuses = {
  alarm_resolved: 409,
  alarm_already_acknowledged: 409,
  alarm_already_escalated: 409,
  alarm_not_shelvable: 409,
  alarm_bot_online: 409,
};
