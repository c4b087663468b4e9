import {describeCorrections} from '../../../domain/history/corrections';
import type {Detection, Workout} from '../../../domain/model';
import {isRunning, newId} from '../../../domain/model';
import {createEmitter, createObservable} from '../observable';
import type {ReceiverCursor} from '../ports';
import {amendWorkout} from './amendWorkout';
import {newWorkout} from './newWorkout';
import {NO_LAPS, Session} from './Session';
import {startRefusal} from './startRefusal';
import type {Finish, LiveSession, Recorder, RecorderParts} from './types';

/**
 * Records whichever workout the store holds as running. So a launch, a change of account, an
 * amendment and a deletion all reach the session the same way.
 */
export function createRecorder(parts: RecorderParts): Recorder {
  const {store, receiver, clock} = parts;
  const live = createObservable<LiveSession | null>(null);
  const finishEvents = createEmitter<Finish>();
  const burst: Detection[] = [];
  let session: Session | null = null;
  /** Stands for the reading back that is under way, so that an overtaken one can tell. */
  let reading: {workoutId: string} | null = null;

  receiver?.onDetection(detection => {
    if (session) {
      burst.push(detection);
    }
  });
  receiver?.onCursor(cursor => {
    if (session) {
      const {taken, finishes} = session.take(
        burst.splice(0),
        cursor,
        receiver.clockMs(),
      );
      void store.appendDetections(session.workout.id, taken, cursor);
      publish();
      finishes.forEach(finishEvents.emit);
    }
  });

  function publish(): void {
    live.set(session && session.snapshot());
  }

  function close(): void {
    const wasOpen = session !== null;
    session = null;
    reading = null;
    burst.length = 0;
    if (wasOpen) {
      receiver?.endSession();
    }
    publish();
  }

  function reopen(
    workout: Workout,
    detections: Detection[],
    cursor: ReceiverCursor | null,
  ): void {
    // Without its cursor, what was missed is unknown: no lap may span the gap.
    const epoch = (detections.at(-1)?.epoch ?? -1) + 1;
    session = new Session(
      workout,
      detections,
      cursor ?? {epoch, lostPasses: 0},
    );
    if (cursor) {
      receiver?.resumeSession(cursor);
    } else {
      receiver?.startSession(epoch);
    }
    publish();
  }

  async function readBack(workoutId: string): Promise<void> {
    const thisReading = (reading = {workoutId});
    const [detections, cursor] = await Promise.all([
      store.loadDetections(workoutId),
      store.loadCursor(workoutId),
    ]);
    const workout = store.records.get().workout.find(isRunning);
    if (reading === thisReading && workout) {
      reading = null;
      reopen(workout, detections, cursor);
    }
  }

  function followStore(): void {
    const workout = store.records.get().workout.find(isRunning);
    if (workout && workout.id === session?.workout.id) {
      if (workout !== session.workout) {
        session.revise(workout);
        publish();
      }
    } else if (!workout || workout.id !== reading?.workoutId) {
      close();
      if (workout) {
        void readBack(workout.id);
      }
    }
  }
  store.records.subscribe(followStore);
  followStore();

  return {
    live,
    onFinish: finishEvents.subscribe,

    start(plan) {
      const refusal = startRefusal(plan, parts);
      if (refusal) {
        throw new Error(refusal);
      }
      const workout = newWorkout(newId(), plan, clock.now());
      session = new Session(workout, [], {epoch: 0, lostPasses: 0});
      // In one turn, so that the workout and its first cursor share a write.
      void store.save({workout: [workout]});
      receiver?.startSession(0);
      return workout;
    },

    stop() {
      if (!session) {
        return null;
      }
      receiver?.endSession();
      const workout = session.ended(clock.now());
      void store.save({workout: [workout]});
      return workout;
    },

    amend: (...change) => amendWorkout(store, ...change),
    lapsOf: athleteId => session?.lapsOf(athleteId) ?? NO_LAPS,
    lapGapMs: lap => session?.timing.lapGapMs(lap) ?? null,
    describeCorrections: format =>
      session
        ? describeCorrections(session.workout, session.timing, format)
        : [],
    lastPassOf: chipId => session?.timing.lastPassOf(chipId) ?? null,
  };
}
