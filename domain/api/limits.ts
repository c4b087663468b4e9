export const API_LIMITS = {
  /** After decompression, like `anonymousRequestBytes`. The largest workout takes half of it. */
  requestBytes: 4 * 1024 * 1024,
  anonymousRequestBytes: 64 * 1024,
  /** One account's records and packed detections. */
  accountBytes: 1024 * 1024 * 1024,
  listItems: 10_000,
  /** A push of 10,000 athletes has 150,000. */
  requestValues: 200_000,
  nesting: 16,
  emailLength: 254,
  shortestPassword: 8,
  longestPassword: 200,
  messageLength: 5_000,
  codeDigits: 6,
  codeMinutes: 15,
  codeTries: 5,
} as const;
