/** A missing prerequisite. The message says in one sentence what to do, so it is shown without a stack. */
export class SetupError extends Error {}
