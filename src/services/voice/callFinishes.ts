import type {TimeFormat} from '../../../domain/model';
import {counts} from '../../../domain/timing';
import type {Observable} from '../observable';
import type {Platform} from '../ports';
import type {Recorder} from '../recorder';
import {spokenTime} from './spokenTime';

/** A call that has waited longer would be taken for the time of whoever finishes next. */
const STALE_MS = 6000;

interface VoiceParts {
  platform: Pick<Platform, 'clock' | 'speech'>;
  recorder: Pick<Recorder, 'live' | 'onFinish'>;
}

interface VoiceSettings {
  isOn: Observable<boolean>;
  timeFormat: Observable<TimeFormat>;
}

/** Says the name and the lap time (in split mode, the split) at each finish. It needs no screen, and no timer. */
export function callFinishes(
  {platform: {clock, speech}, recorder}: VoiceParts,
  {isOn, timeFormat}: VoiceSettings,
): void {
  if (!speech) {
    return;
  }
  /** By athlete, in the order of finishing. */
  const waiting = new Map<string, {words: string; since: number}>();
  let isSpeaking = false;

  const speak = async (): Promise<void> => {
    isSpeaking = true;
    for (let [next] = waiting; next; [next] = waiting) {
      const [athleteId, {words, since}] = next;
      waiting.delete(athleteId);
      if (clock.now() - since <= STALE_MS) {
        // Live tells of a device that cannot speak when the voice is switched on.
        await speech.say(words).catch(() => {});
      }
    }
    isSpeaking = false;
  };

  recorder.onFinish(({athlete: {athleteId, name}, lap, fresh}) => {
    const workout = recorder.live.get()?.workout;
    if (!workout || !isOn.get() || !fresh || !counts(lap)) {
      return;
    }
    const isSplitMode = workout.exercise.mode === 'split';
    const timeMs = (isSplitMode && lap.splitMs) || lap.lapMs;
    const time = spokenTime(timeMs, timeFormat.get(), workout.resolutionMs);
    waiting.delete(athleteId);
    waiting.set(athleteId, {words: `${name}, ${time}`, since: clock.now()});
    if (!isSpeaking) {
      void speak();
    }
  });

  const hush = (): void => {
    waiting.clear();
    if (isSpeaking) {
      speech.stop();
    }
  };
  isOn.subscribe(on => on || hush());
  recorder.live.subscribe(session => session ?? hush());
}
