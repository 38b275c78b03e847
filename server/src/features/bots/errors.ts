export const botErrorStatuses = { bot_name_taken: 409, bot_revoked: 409 };
