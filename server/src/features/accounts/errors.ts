export const accountErrorStatuses = {
  sign_in_failed: 401,
  invite_code_invalid: 401,
  password_incorrect: 403,
  user_exists: 409,
  account_activated: 409,
  own_account: 409,
  account_not_found: 404,
};
