export const messageErrorStatuses = { topic_archived: 409, client_id_reused: 409 };
