/** Every limit on what a user can store. Forms, importers and the server all read these. */
export const LIMITS = {
  nameLength: 60,
  noteLength: 2_000,
  chipIdLength: 8,
  transmitterId: 255,
  distanceM: 100_000,
  segments: 32,
  lapsPerRun: 1_000,
  restAfterS: 86_400,
  lowestMaxHr: 100,
  highestMaxHr: 250,
  teamSize: 50,
  /** A full team, and room for latecomers. */
  rosterSize: 100,
  corrections: 5_000,
  detections: 200_000,
  fullScreenTiles: 4,
} as const;
