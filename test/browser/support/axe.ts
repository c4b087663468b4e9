import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';

// react-native-web takes the role from a sheet while another modal covers it.
const COVERED_MODAL = '[aria-modal]:not([role])';

async function graveViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .exclude(COVERED_MODAL)
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
}

/** Looks again after a finding, since a dialog that is fading in has too little contrast. */
export const expectAccessible = (page: Page) =>
  expect.poll(() => graveViolations(page)).toEqual([]);
