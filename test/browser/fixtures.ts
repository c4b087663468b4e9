import {
  test as base,
  type BrowserContext,
  expect,
  type Page,
} from '@playwright/test';
import {skipOnboarding} from './support/skipOnboarding';

export {expect};
export {expectAccessible} from './support/axe';

interface Fixtures {
  /** Devices start past onboarding and the tutorial, unless `test.use({firstLaunch: true})`. */
  firstLaunch: boolean;
  /** A blank page on a further device, which is closed after the test. */
  newDevice: () => Promise<Page>;
  /** Console messages that the test provokes on purpose. Push a pattern before provoking one. */
  expectedMessages: RegExp[];
  /** Holds a further browser context, such as a second device, to the same clean console. */
  watchConsole: (context) => void;
}

/** Fails on any error or warning in the browser's console. */
export const test = base.extend<Fixtures>({
  firstLaunch: [false, {option: true}],

  context: async ({context, firstLaunch}, provide) => {
    if (!firstLaunch) {
      await skipOnboarding(context);
    }
    await provide(context);
  },

  newDevice: async ({browser, firstLaunch, watchConsole}, provide) => {
    const devices: BrowserContext[] = [];
    await provide(async () => {
      const device = await browser.newContext();
      devices.push(device);
      watchConsole(device);
      if (!firstLaunch) {
        await skipOnboarding(device);
      }
      return device.newPage();
    });
    await Promise.all(devices.map(device => device.close()));
  },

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
