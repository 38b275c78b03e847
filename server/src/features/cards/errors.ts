export const cardErrorStatuses = {
  card_template_conflict: 409,
  card_template_key_taken: 409,
  card_template_changed: 409,
};
