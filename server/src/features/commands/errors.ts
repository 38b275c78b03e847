export const commandErrorStatuses = {
  action_unavailable: 403,
  action_in_progress: 409,
  card_read_only: 409,
  command_expired: 409,
  no_bot_in_chat: 409,
};
