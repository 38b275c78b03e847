export const conversationErrorStatuses = {};
