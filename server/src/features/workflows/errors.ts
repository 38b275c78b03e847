export const workflowErrorStatuses = {
  workflow_template_incomplete: 400,
  run_incomplete: 400,
  run_not_assignee: 403,
  workflow_template_changed: 409,
  workflow_template_unpublished: 409,
  alarm_has_open_run: 409,
  assignee_not_member: 409,
  run_cancelled: 409,
  run_completed: 409,
};
