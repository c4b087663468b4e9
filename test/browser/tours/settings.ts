import {Routes} from '../../../src/navigation/routes';
import {PREFERENCES} from '../../../src/screens/Settings/preferences';
import type {Tour} from './tour';

export const settingsTour: Tour = {
  async [Routes.SETTINGS]({page, account, ...tour}) {
    await page.goto('/settings');
    await tour.inspectScreen('This device');
    for (const {title} of Object.values(PREFERENCES)) {
      await tour.visitOverlay(new RegExp(`^${title},`), title);
    }
    await tour.visitOverlay(/^Watch,/, 'Your watch is connected');
    await tour.visitOverlay(/^Tutorial,/, 'Tip: Choose the exercise');
    await account.open('Settings');
  },

  async [Routes.SETUP]({page, ...tour}) {
    await tour.press(/^Set-up,/);
    for (const title of [
      'Clip on the chip',
      'Connect by Bluetooth',
      'Time your first run',
    ]) {
      await tour.press('Next');
      await page.getByRole('heading', {name: title}).waitFor();
      await tour.inspectScreen(title);
    }
    await page.goBack();
  },

  async [Routes.SUPPORT]({library, ...tour}) {
    await tour.press(/^Support,/);
    await library.main.getByRole('button', {expanded: false}).first().click();
    await tour.inspectScreen('Version');
  },

  async [Routes.CONTACT](tour) {
    await tour.press(/^Contact us/);
    await tour.press('Send message');
    await tour.inspectScreen('Enter');
  },
};
