export const conversationErrorStatuses = {
  direct_chat_fixed: 409,
  bot_chat_fixed: 409,
  conversation_open: 409,
  member_not_found: 400,
};
