import type {Root} from 'react-dom/client';
import type {Core} from '../../src/core';
import {answerOtherTabs, canLeave, type TabStatus} from './messages';
import type {WriteLock} from './writeLock';

const LEFT_KEY = 'lapbeam.handedOver';

/** Whether this tab's previous page gave way to another tab. It says so once. */
export function hasHandedOver(): boolean {
  const hasLeft = sessionStorage.getItem(LEFT_KEY) !== null;
  sessionStorage.removeItem(LEFT_KEY);
  return hasLeft;
}

/** A form with unsaved edits objects to the page being closed. */
const isEditing = (): boolean =>
  !window.dispatchEvent(new Event('beforeunload', {cancelable: true}));

function activityOf({services}: Core): TabStatus['activity'] {
  if (services.disk.health.get().writes !== 'ok') {
    return 'failingToSave';
  }
  if (isEditing()) {
    return 'editing';
  }
  return services.recorder.live.get() ? 'recording' : 'idle';
}

/** Gives way when another tab asks, unless unwritten changes or unconfirmed form edits would be lost. */
export function handOverOnRequest(
  core: Core,
  lock: WriteLock,
  root: Root,
): void {
  // Only a reload ends all at once: the lock, the Bluetooth link, sync and every timer. Passes
  // that arrive meanwhile lie beyond the stored cursor, so the other tab fetches them again.
  function leave(): void {
    root.unmount();
    sessionStorage.setItem(LEFT_KEY, 'true');
    location.reload();
  }
  void lock.lost.then(leave);

  answerOtherTabs(request => {
    const activity = activityOf(core);
    if (request !== 'status' && canLeave(request, activity)) {
      void core.persistor.flush().then(core.services.disk.flush).then(leave);
    }
    return {activity, theme: core.store.getState().settings.theme};
  });
}
