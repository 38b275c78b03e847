/** A command, mention or card action must reach its bot, and be answered, within this time of the tap. */
export const COMMAND_TIMEOUT_MS = 15_000;
