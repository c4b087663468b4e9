import type {Detection, RosterEntry, Workout} from '../../../domain/model';
import {LIMITS} from '../../../domain/model';
import type {AthleteFigures, Lap} from '../../../domain/timing';
import {Timing} from '../../../domain/timing';
import type {ReceiverCursor} from '../ports';
import {keepUnchanged, unlessSame} from '../unlessSame';
import {timesDiffer} from './amendWorkout';
import type {Finish, IgnoredPass, LiveSession} from './types';

/** A frame that is lost and asked for again at the next beat is still news. */
const FRESH_MS = 3000;
export const NO_LAPS: readonly Lap[] = [];

/** A running workout in memory: its detections, its engine, and what Live shows of them. */
export class Session {
  timing: Timing;
  private athletes = new Map<string | null, RosterEntry>();
  /** In the order they last finished. */
  private finisherIds = new Set<string>();
  private ignoredPass: IgnoredPass | null = null;
  private shown: LiveSession | null = null;
  private readonly unreadPasses: number;
  private readonly lapLists = new WeakMap<AthleteFigures, readonly Lap[]>();

  constructor(
    public workout: Workout,
    private readonly detections: Detection[],
    private cursor: Pick<ReceiverCursor, 'epoch' | 'lostPasses'>,
  ) {
    this.unreadPasses = detections.at(-1)?.unreadBefore ?? 0;
    this.timing = this.derive();
  }

  revise(workout: Workout): void {
    const isStale = timesDiffer(this.workout, workout);
    this.workout = workout;
    if (isStale) {
      this.timing = this.derive();
    }
  }

  /** Steps the engine through a burst. `taken` leaves out repeats, and all beyond the limit. */
  take(
    burst: readonly Detection[],
    cursor: ReceiverCursor,
    clockMs: number | null,
  ): {taken: Detection[]; finishes: Finish[]} {
    const {detections, unreadPasses: unreadBefore} = this;
    const countBefore = detections.length;
    const finishes: Finish[] = [];
    this.cursor = cursor;
    for (const heard of burst) {
      if (this.isFull) {
        break;
      }
      const detection = unreadBefore ? {...heard, unreadBefore} : heard;
      const outcome = this.timing.add(detection);
      const reason = outcome.kind === 'ignored' ? outcome.reason : null;
      if (reason === 'repeat') {
        continue;
      }
      detections.push(detection);
      const athlete = this.athletes.get(outcome.athleteId) ?? null;
      if (athlete || !this.timing.isChipHidden(detection.chipId)) {
        this.ignoredPass = reason && {detection, athlete, reason};
      }
      if (athlete && outcome.kind === 'finish') {
        const ageMs = (clockMs ?? Infinity) - detection.tMs;
        const fresh = detection.epoch === cursor.epoch && ageMs <= FRESH_MS;
        finishes.push({athlete, lap: outcome.lap, fresh});
        this.finisherIds.delete(athlete.athleteId);
        this.finisherIds.add(athlete.athleteId);
      }
    }
    return {taken: detections.slice(countBefore), finishes};
  }

  snapshot(): LiveSession {
    const {timing, shown, detections} = this;
    this.shown = {
      workout: this.workout,
      standings: keepUnchanged(
        timing.standings(),
        shown?.standings,
        ({athlete}) => athlete.athleteId,
      ),
      unknownChips: keepUnchanged(
        timing.unknownChips(),
        shown?.unknownChips,
        ({chipId}) => chipId,
      ),
      latestFinisherIds: unlessSame<readonly string[]>(
        [...this.finisherIds].reverse(),
        shown?.latestFinisherIds,
      ),
      ignoredPass: this.ignoredPass,
      lostPasses: this.cursor.lostPasses,
      unreadPasses: this.unreadPasses,
      epoch: this.cursor.epoch,
      detectionCount: detections.length,
      isFull: this.isFull,
    };
    return this.shown;
  }

  /** A copy, since the engine changes its own list in place. It is made only when asked for. */
  lapsOf(athleteId: string): readonly Lap[] {
    const figures = this.timing
      .athletes()
      .find(({athlete}) => athlete.athleteId === athleteId);
    if (!figures) {
      return NO_LAPS;
    }
    const laps =
      this.lapLists.get(figures) ?? this.timing.lapsOf(athleteId).slice();
    this.lapLists.set(figures, laps);
    return laps;
  }

  ended(endedAt: number): Workout {
    return {
      ...this.workout,
      endedAt,
      detectionCount: this.detections.length,
      summary: this.timing.summary(),
    };
  }

  private get isFull(): boolean {
    return this.detections.length + this.unreadPasses >= LIMITS.detections;
  }

  private derive(): Timing {
    const {roster} = this.workout;
    const timing = new Timing(this.workout, this.detections);
    const lastFinishes = roster.flatMap(({athleteId}) => {
      const lap = timing
        .lapsOf(athleteId)
        .findLast(({splitMs}) => splitMs !== null);
      return lap ? {athleteId, ...lap.pass} : [];
    });
    lastFinishes.sort((a, b) => a.epoch - b.epoch || a.seq - b.seq);
    this.finisherIds = new Set(lastFinishes.map(({athleteId}) => athleteId));
    this.athletes = new Map(roster.map(entry => [entry.athleteId, entry]));
    this.ignoredPass = null;
    return timing;
  }
}
