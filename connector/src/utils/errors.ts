/** Returns the message of an error, followed by the message of its cause if that adds information. */
export function getErrorMessage(error: unknown): string {
  if (typeof error !== 'object' || error === null || !('message' in error)) return String(error);
  // The AggregateError of a refused dual-stack connection has a code and an empty message.
  const message = String(error.message || ('code' in error ? error.code : ''));
  const causeMessage = 'cause' in error && error.cause ? getErrorMessage(error.cause) : '';
  return message.includes(causeMessage) ? message : `${message}: ${causeMessage}`;
}
