import type {Detection} from '../../../domain/model';
import type {Listener} from '../observable';
import type {ReceiverCursor} from '../ports';
import type {Pass} from './codec';

/** Far more than are in flight behind a gap. Any beyond it are simply sent again. */
const MOST_PASSES_AHEAD = 1000;

/** Puts the passes of one boot in order, and gives each its epoch. */
export class PassSequence {
  private readonly place: ReceiverCursor;
  /** They wait for the gap before them, since its fate decides their epoch. */
  private readonly ahead = new Map<number, Pass>();

  constructor(
    from: ReceiverCursor,
    private readonly deliver: Listener<Detection>,
  ) {
    this.place = {...from};
  }

  get cursor(): Readonly<ReceiverCursor> {
    return this.place;
  }

  add(pass: Pass): void {
    if (pass.seq === this.place.nextSeq) {
      this.deliverFrom(pass);
    } else if (
      pass.seq > this.place.nextSeq &&
      this.ahead.size < MOST_PASSES_AHEAD
    ) {
      this.ahead.set(pass.seq, pass);
    }
  }

  /** Counts as lost whatever has not arrived before `seq`. Each hole begins an epoch. */
  giveUpBefore(seq: number): void {
    const {place, ahead} = this;
    while (place.nextSeq < seq) {
      const afterHole = Math.min(seq, ...ahead.keys());
      place.lostPasses += afterHole - place.nextSeq;
      place.nextSeq = afterHole;
      place.epoch += 1;
      this.deliverFrom(ahead.get(afterHole));
    }
  }

  private deliverFrom(first: Pass | undefined): void {
    const {place, ahead} = this;
    for (let pass = first; pass; pass = ahead.get(place.nextSeq)) {
      ahead.delete(pass.seq);
      place.nextSeq += 1;
      this.deliver({...pass, epoch: place.epoch});
    }
  }
}
