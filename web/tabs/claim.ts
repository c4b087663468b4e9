import {
  askOtherTab,
  canLeave,
  type LeaveRequest,
  type TabStatus,
} from './messages';
import {requestWriteLock, type WriteLock} from './writeLock';

/** The lock, or what the tab that keeps it has said: nothing, if it is frozen. */
export type Claim = {lock: WriteLock} | {other: TabStatus | null};

let latestWait: AbortController | undefined;

/** One claim at a time, or a tab could win the lock with one and steal it with the next. */
function startWaiting(): AbortController {
  latestWait?.abort();
  latestWait = new AbortController();
  return latestWait;
}

/** Takes the lock if it is free, or comes free as the previous page of this tab goes. */
export async function claimIfFree(): Promise<Claim> {
  const waiting = startWaiting();
  const request = requestWriteLock({signal: waiting.signal});
  const answer = askOtherTab('status').finally(() => waiting.abort());
  const lock = await request;
  return lock ? {lock} : {other: await answer};
}

/** Has the other tab finish its writes and leave. Only a tab that is silent is overruled. */
export async function takeOver(leaveRequest: LeaveRequest): Promise<Claim> {
  const waiting = startWaiting();
  const request = requestWriteLock({signal: waiting.signal});
  const answer = askOtherTab(leaveRequest).then(status => {
    if (!status || !canLeave(leaveRequest, status.activity)) {
      waiting.abort();
    }
    return status;
  });
  const given = await request;
  if (given) {
    return {lock: given};
  }
  const other = await answer;
  const lock = other ? null : await requestWriteLock({steal: true});
  return lock ? {lock} : {other};
}
