import type {Detection} from '../../../domain/model';
import {createEmitter} from '../observable';
import type {ReceiverCursor} from '../ports';
import {CatchUp} from './CatchUp';
import type {DetectionFrame, Status} from './codec';
import type {Link} from './openLink';

/** Decides where the passes begin: at a session's cursor, or else at the present moment. */
export class Feed {
  readonly detections = createEmitter<Detection>();
  readonly cursors = createEmitter<ReceiverCursor>();
  private link: Link | null = null;
  /** Null until the next Status tells where the present is. */
  private catchUp: CatchUp | null = null;
  private firstEpoch = 0;
  /** The latest Status, with the passes that have come since counted in. */
  private present: Status | null = null;

  constructor(private readonly isConnected: () => boolean) {}

  get awaitedPasses(): number {
    return this.catchUp?.awaitedPasses ?? 0;
  }

  beginNow(firstEpoch: number): void {
    this.firstEpoch = firstEpoch;
    this.catchUp = null;
    this.repeatStatus();
  }

  beginAt(cursor: ReceiverCursor): void {
    this.catchUp = this.catchUpFrom(cursor);
    this.repeatStatus();
  }

  endBurst(): void {
    this.catchUp?.endBurst();
  }

  takeLink(link: Link): void {
    this.link = link;
    this.catchUp?.forgetRequest();
  }

  takeStatus(status: Status): void {
    const {bootId, nextSeq} = status;
    this.present = {...status};
    this.catchUp ??= this.catchUpFrom({
      bootId,
      epoch: this.firstEpoch,
      nextSeq,
      lostPasses: 0,
    });
    this.catchUp.takeStatus(status);
  }

  takeFrame(frame: DetectionFrame): void {
    if (this.present && frame.kind === 'pass') {
      this.present.nextSeq = Math.max(this.present.nextSeq, frame.pass.seq + 1);
    }
    this.catchUp?.takeFrame(frame);
  }

  private repeatStatus(): void {
    if (this.isConnected() && this.present) {
      this.takeStatus(this.present);
    }
  }

  private catchUpFrom(cursor: ReceiverCursor): CatchUp {
    return new CatchUp(cursor, {
      askFrom: seq => this.link?.askFrom(seq),
      onDetection: this.detections.emit,
      onCursor: this.cursors.emit,
    });
  }
}
