import type {BrowserContext} from '@playwright/test';
import {RETURNING_USER} from '../../support/returningUser';

/** Seeds AsyncStorage's database only on creation, so a reload keeps the app's own writes. */
export const skipOnboarding = (context: BrowserContext) =>
  context.addInitScript(({storage, key, text}) => {
    if (location.protocol === 'http:') {
      const request = indexedDB.open(storage, 1);
      request.onupgradeneeded = () =>
        request.result.createObjectStore('entries').put(text, key);
      request.onsuccess = () => request.result.close();
    }
  }, RETURNING_USER);
