/** A command, mention or card action must reach its bot, and be answered, within this time of the tap. */
export const COMMAND_TIMEOUT_MS = 15_000;

/** The server reports a timeout within this time after the deadline. */
export const COMMAND_RESULT_GRACE_MS = 3_000;

/** Screen readers announce the result of a command or card action for this long after the tap. */
export const COMMAND_ANNOUNCEMENT_WINDOW_MS = 2 * COMMAND_TIMEOUT_MS;
