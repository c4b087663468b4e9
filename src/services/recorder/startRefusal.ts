import {isRunning, LIMITS} from '../../../domain/model';
import {REFUSAL_MESSAGES} from '../disk';
import type {RecorderParts, SessionPlan} from './types';

/** Why this session cannot start now, or null if it can. */
export function startRefusal(
  {athletes}: SessionPlan,
  {disk, store, receiver}: RecorderParts,
): string | null {
  const {refusal} = disk.health.get();
  const {loaded, workout: workouts} = store.records.get();
  if (refusal) {
    return REFUSAL_MESSAGES[refusal];
  }
  if (loaded === 'nothing') {
    return 'Lapbeam is still opening. Try again in a moment.';
  }
  if (workouts.some(isRunning)) {
    return 'A session is already running. Stop it first.';
  }
  if (receiver?.getState().link !== 'connected') {
    return 'Connect a receiver first.';
  }
  if (athletes.length === 0 || athletes.length > LIMITS.rosterSize) {
    return `Choose 1 to ${LIMITS.rosterSize} athletes.`;
  }
  // Two devices can each give out the same chip while they are offline.
  const wearers = new Map<string | null, string>();
  for (const {chipId, name} of athletes) {
    if (chipId !== null && wearers.has(chipId)) {
      return `${wearers.get(chipId)} and ${name} both have chip ${chipId}. Change it for one of them.`;
    }
    wearers.set(chipId, name);
  }
  return null;
}
