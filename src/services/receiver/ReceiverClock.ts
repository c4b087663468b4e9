import type {Clock} from '../ports';

/** A reading that is later than this was not merely delayed: one of the clocks has moved. */
const LONGEST_DELAY_MS = 500;

/** Reads the receiver's clock between beats. It serves running times only, never a result. */
export class ReceiverClock {
  private offsetMs: number | null = null;

  constructor(private readonly clock: Clock) {}

  nowMs(): number | null {
    return this.offsetMs === null ? null : this.clock.now() + this.offsetMs;
  }

  /** Keeps to the least delayed reading, so that a running time does not twitch backwards. */
  take(readingMs: number): void {
    const delayMs = (this.nowMs() ?? Infinity) - readingMs;
    if (delayMs < 0 || delayMs > LONGEST_DELAY_MS) {
      this.offsetMs = readingMs - this.clock.now();
    }
  }
}
