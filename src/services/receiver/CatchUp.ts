import type {Detection} from '../../../domain/model';
import type {Listener} from '../observable';
import type {ReceiverCursor} from '../ports';
import type {DetectionFrame, Status} from './codec';
import {PassSequence} from './PassSequence';

export interface CatchUpOutputs {
  askFrom(seq: number): void;
  onDetection: Listener<Detection>;
  onCursor: Listener<ReceiverCursor>;
}

/** Gets every pass after a cursor out of a receiver: decides when to ask, and when to give up. */
export class CatchUp {
  private passes: PassSequence;
  /** The receiver has heard every seq below this. */
  private heardUpTo: number;
  private request: {fromSeq: number; upToSeq: number} | null = null;
  private seqAtLastBeat: number | null = null;
  private seqBadOnce: number | null = null;
  /** The latest frames in a row that were too damaged to tell their seq. */
  private namelessFrames = 0;
  private announced: ReceiverCursor | null = null;

  constructor(
    from: ReceiverCursor,
    private readonly outputs: CatchUpOutputs,
  ) {
    this.passes = new PassSequence(from, outputs.onDetection);
    this.heardUpTo = from.nextSeq;
  }

  get awaitedPasses(): number {
    return Math.max(0, this.heardUpTo - this.nextSeq);
  }

  /** On a new link, a receiver sends no pass until it is asked. */
  forgetRequest(): void {
    this.request = null;
    this.namelessFrames = 0;
  }

  takeStatus(status: Status): void {
    if (status.bootId !== this.passes.cursor.bootId) {
      this.changeBoot(status);
    }
    this.heardUpTo = status.nextSeq;
    this.placeNamelessFramesBefore(status.nextSeq);
    this.passes.giveUpBefore(status.oldestSeq);
    if (!this.request || (this.awaitedPasses > 0 && !this.isBeingAnswered)) {
      this.ask();
    }
    this.seqAtLastBeat = this.nextSeq;
    // So a long catch-up is stored and shown once a beat, without a timer.
    this.endBurst();
  }

  takeFrame(frame: DetectionFrame): void {
    if (frame.kind === 'pass') {
      const {seq} = frame.pass;
      this.heardUpTo = Math.max(this.heardUpTo, seq + 1);
      this.placeNamelessFramesBefore(seq);
      this.passes.add(frame.pass);
      if (seq > this.nextSeq && this.request?.fromSeq !== this.nextSeq) {
        this.ask();
      }
    } else if (frame.seq === this.nextSeq) {
      this.takeBadCopy();
    } else if (!this.isYetToCome(frame.seq)) {
      this.namelessFrames += 1;
    }
    if (this.awaitedPasses === 0) {
      this.endBurst();
    }
  }

  endBurst(): void {
    const {cursor} = this.passes;
    if (
      cursor.nextSeq !== this.announced?.nextSeq ||
      cursor.epoch !== this.announced.epoch
    ) {
      this.announced = {...cursor};
      this.outputs.onCursor(this.announced);
    }
  }

  private get nextSeq(): number {
    return this.passes.cursor.nextSeq;
  }

  /** Asking again in mid-answer would only have the frames in flight sent twice. */
  private get isBeingAnswered(): boolean {
    return (
      this.nextSeq !== this.seqAtLastBeat &&
      this.nextSeq < (this.request?.upToSeq ?? 0)
    );
  }

  private isYetToCome(seq: number | null): boolean {
    return seq !== null && seq > this.nextSeq && seq <= this.heardUpTo;
  }

  private ask(): void {
    this.request = {fromSeq: this.nextSeq, upToSeq: this.heardUpTo};
    this.outputs.askFrom(this.nextSeq);
  }

  private takeBadCopy(): void {
    if (this.seqBadOnce === this.nextSeq) {
      this.passes.giveUpBefore(this.nextSeq + 1);
    } else {
      this.seqBadOnce = this.nextSeq;
      this.ask();
    }
  }

  /** Frames are sent in order, so the seq that follows nameless ones tells which they were. */
  private placeNamelessFramesBefore(seq: number): void {
    const firstSeq = seq - this.namelessFrames;
    this.namelessFrames = 0;
    if (firstSeq <= this.nextSeq && this.nextSeq < seq) {
      this.takeBadCopy();
    }
  }

  private changeBoot({bootId, oldestSeq}: Status): void {
    this.passes.giveUpBefore(this.heardUpTo);
    const {epoch, lostPasses} = this.passes.cursor;
    this.passes = new PassSequence(
      {
        bootId,
        epoch: epoch + 1,
        nextSeq: oldestSeq,
        lostPasses: lostPasses + oldestSeq,
      },
      this.outputs.onDetection,
    );
    this.seqBadOnce = null;
    this.forgetRequest();
  }
}
