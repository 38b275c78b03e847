export const pushErrorStatuses = { push_unavailable: 409, device_not_registered: 409 };
