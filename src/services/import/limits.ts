export const BYTES_IN_MB = 1024 * 1024;

export const IMPORT_LIMITS = {
  sizeBytes: BYTES_IN_MB,
  /** As runs, this many stay within a workout's limits on detections and corrections. */
  rows: 5_000,
} as const;
