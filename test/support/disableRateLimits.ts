import {RATE_LIMITS} from '../../server/http/rateLimits';

/** For a test file that exceeds `RATE_LIMITS` at a high `RUN_MULTIPLIER`. Call it before the server starts. */
export function disableRateLimits() {
  for (const limit of Object.values(RATE_LIMITS)) {
    jest.replaceProperty(limit, 'max', Number.MAX_SAFE_INTEGER);
  }
}
