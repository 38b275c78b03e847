export const ecosystemErrorStatuses = {
  last_admin: 409,
  already_member: 409,
  invite_pending_elsewhere: 409,
};
