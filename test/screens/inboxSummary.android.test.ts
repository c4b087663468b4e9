import {inboxSummary} from '../../src/screens/Inbox/inboxSummary';

test.each([
  [false, 'Looking for shares…'],
  [true, 'Open to look for shares'],
])(
  'an unfetched inbox with isPollingPaused %s reads "%s"',
  (isPollingPaused, expected) => {
    const inbox = {shares: null, problem: null};
    expect(inboxSummary(inbox, 'open', isPollingPaused)).toBe(expected);
  },
);
