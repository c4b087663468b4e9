const RUN_MULTIPLIER = Number(process.env.RUN_MULTIPLIER ?? 1);

/** The run count of a seeded test: `defaultCount` times the `RUN_MULTIPLIER` environment variable. */
export const getRunCount = (defaultCount: number) =>
  defaultCount * RUN_MULTIPLIER;
