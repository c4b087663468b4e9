import {test as base, expect} from '@playwright/test';

export {expect};
export {expectAccessible} from './support/axe';

interface Fixtures {
  /** Console messages that the test provokes on purpose. Push a pattern before provoking one. */
  expectedMessages: RegExp[];
  /** Holds a further browser context, such as a second device, to the same clean console. */
  watchConsole: (context) => void;
}

/** Fails on any error or warning in the browser's console. */
export const test = base.extend<Fixtures>({
  expectedMessages: ({}, provide) => provide([]),

  watchConsole: [
    async ({context, expectedMessages}, provide) => {
      const messages: string[] = [];
      const watch = watched => {
        watched.on('weberror', failure => messages.push(failure.error().stack));
        watched.on('console', message => {
          if (['error', 'warning'].includes(message.type())) {
            messages.push(`${message.text()} (${message.location().url})`);
          }
        });
      };
      watch(context);
      await provide(watch);
      const unexpected = messages.filter(
        text => !expectedMessages.some(pattern => pattern.test(text)),
      );
      expect(unexpected, 'the browser console').toEqual([]);
    },
    {auto: true},
  ],
});
