const BOT_SECRET_PATTERN = /^[\w-]+$/;

/** The error that `fetch` throws for an invalid header value would repeat the secret. */
export function hasBotSecretFormat(text: string): boolean {
  return BOT_SECRET_PATTERN.test(text.trim());
}
