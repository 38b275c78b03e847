export const mediaErrorStatuses = {
  media_not_found: 404,
  media_too_large: 413,
  media_unsupported: 415,
  range_not_satisfiable: 416,
  upload_limit_reached: 429,
  media_store_unavailable: 503,
};
