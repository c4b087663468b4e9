import type {ThemeChoice} from '../../domain/model';

/** What the tab that runs the app says of itself. */
export interface TabStatus {
  activity: 'idle' | 'recording' | 'editing' | 'failingToSave';
  theme: ThemeChoice;
}

export type LeaveRequest = 'leave' | 'discardEditsAndLeave';
type Request = 'status' | LeaveRequest;
type Message = {request: Request} | {status: TabStatus};

/** A tab that takes longer is frozen. A page that is reloaded lets go of its lock far sooner. */
const ANSWER_MS = 3000;

const channel = new BroadcastChannel('lapbeam.tabs');
const post = (message: Message): void => channel.postMessage(message);

function listen(hear: (message: Message) => void, signal?: AbortSignal): void {
  channel.addEventListener('message', ({data}) => hear(data), {signal});
}

export const canLeave = (
  request: LeaveRequest,
  activity: TabStatus['activity'],
): boolean =>
  activity === 'editing'
    ? request === 'discardEditsAndLeave'
    : activity !== 'failingToSave';

/** Null if no tab answers. */
export function askOtherTab(request: Request): Promise<TabStatus | null> {
  return new Promise(resolve => {
    const timeout = AbortSignal.timeout(ANSWER_MS);
    timeout.addEventListener('abort', () => resolve(null));
    listen(message => 'status' in message && resolve(message.status), timeout);
    post({request});
  });
}

export function answerOtherTabs(answer: (request: Request) => TabStatus): void {
  listen(
    message => 'request' in message && post({status: answer(message.request)}),
  );
}
