export interface Athlete {
  id: string;
  name: string;
  /** In the form of `normalizeChipId`. Null for an athlete who borrows a chip on the day. */
  chipId: string | null;
  maxHr: number | null;
}

export interface Team {
  id: string;
  name: string;
  /** May name an athlete who was deleted on another device. */
  athleteIds: string[];
}
