export const API_LIMITS = {
  /** After decompression, like `anonymousRequestBytes`. */
  requestBytes: 16 * 1024 * 1024,
  anonymousRequestBytes: 64 * 1024,
  listItems: 10_000,
  emailLength: 254,
  shortestPassword: 8,
  longestPassword: 200,
  messageLength: 5_000,
  codeDigits: 6,
  codeMinutes: 15,
  codeTries: 5,
} as const;
