export const botErrorStatuses = { bot_name_taken: 409 };
