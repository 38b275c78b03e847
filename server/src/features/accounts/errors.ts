export const accountErrorStatuses = {
  sign_in_failed: 401,
  invite_code_invalid: 401,
  user_exists: 409,
};
