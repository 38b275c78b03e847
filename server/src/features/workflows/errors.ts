export const workflowErrorStatuses = {};
