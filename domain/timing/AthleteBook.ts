import type {RosterEntry} from '../model';
import {activityOf} from './activity';
import {AthleteLedger} from './AthleteLedger';
import type {AthleteFigures, Lap} from './results';
import type {Trip} from './RunTracker';
import type {OwnedRun, StintLog} from './StintLog';
import {byTime} from './StintLog';

const byStart = (a: OwnedRun, b: OwnedRun): number =>
  byTime(a.start, b.start) || a.start.chipId.localeCompare(b.start.chipId);

/** Keeps one athlete's results current: by a step where it can, else anew when next asked. */
export class AthleteBook {
  /** The stints that may hold a run of this athlete. */
  private readonly sources: StintLog[] = [];
  /** The chips that the athlete holds now, each with its last stint. */
  private readonly chips = new Map<string, StintLog>();
  private currentLedger: AthleteLedger | null = null;
  private currentFigures: AthleteFigures | null = null;

  constructor(
    private readonly athlete: RosterEntry,
    private readonly lapDistanceM: number | null,
  ) {}

  get laps(): readonly Lap[] {
    return this.ledger.laps;
  }

  get figures(): AthleteFigures {
    this.currentFigures ??= {
      ...this.ledger.totals(),
      athlete: this.athlete,
      chipIds: [...this.chips.keys()],
      activity: activityOf(
        [...this.chips.values()].flatMap(({position}) => position ?? []),
        this.ledger.lastPass,
      ),
    };
    return this.currentFigures;
  }

  /** Takes the stints of a chip with which the athlete may have run. */
  follow(chipId: string, stints: StintLog[]): void {
    this.sources.push(...stints);
    const last = stints.at(-1);
    if (last?.stint.athleteId === this.athlete.athleteId) {
      this.chips.set(chipId, last);
    }
  }

  /** Takes a trip that has just gained a pass. */
  enter(run: OwnedRun, trip: Trip): void {
    const lastRun = this.currentLedger?.lastRun;
    if (lastRun && lastRun !== run && byStart(lastRun, run) > 0) {
      this.forgetLaps();
    }
    this.currentLedger?.enter(run, trip);
    this.forgetFigures();
  }

  forgetFigures(): void {
    this.currentFigures = null;
  }

  forgetLaps(): void {
    this.currentLedger = null;
    this.forgetFigures();
  }

  private get ledger(): AthleteLedger {
    if (!this.currentLedger) {
      const ledger = new AthleteLedger(this.lapDistanceM);
      const runs = this.sources
        .flatMap(source => source.runs)
        .filter(({athleteId}) => athleteId === this.athlete.athleteId);
      for (const run of this.sources.length > 1 ? runs.sort(byStart) : runs) {
        run.trips.forEach(trip => ledger.enter(run, trip));
      }
      this.currentLedger = ledger;
    }
    return this.currentLedger;
  }
}
