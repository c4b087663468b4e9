/** Names one pass for good, whatever happens to the numbering of laps. */
export interface PassRef {
  /** Counts a workout's receiver restarts and holes. No time spans two epochs. */
  epoch: number;
  /** In the form of `normalizeChipId`. */
  chipId: string;
  seq: number;
}

/** A chip passing a transmitter. Detections are the only truth, and never change. */
export interface Detection extends PassRef {
  transmitterId: number;
  /** On the receiver's clock. */
  tMs: number;
  hr?: number;
  /** How many of the workout's earlier passes cannot be read. Set on reading, and never stored. */
  unreadBefore?: number;
}

/** Whether every pass between the two is known, so that a time may span them. */
export const inOneStretch = (a: Detection, b: Detection): boolean =>
  a.epoch === b.epoch && a.unreadBefore === b.unreadBefore;

/** Chips compare without case or outer spaces, so an id takes this form wherever it enters. */
export const normalizeChipId = (typed: string): string =>
  typed.trim().toUpperCase();

export const passKey = ({epoch, chipId, seq}: PassRef): string =>
  `${epoch}:${seq}:${chipId}`;
