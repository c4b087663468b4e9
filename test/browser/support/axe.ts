import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

// react-native-web takes the role from a sheet while another modal covers it.
const COVERED_MODAL = '[aria-modal]:not([role])';

async function findSeriousViolations(page: Page, excludedSelector: string) {
  // Parsing axe costs more than running it, so each document loads it once.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(
    async exclude => {
      const {violations} = await window.axe.run(
        {exclude},
        {resultTypes: ['violations'], selectors: false},
      );
      return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
    },
    [COVERED_MODAL, excludedSelector],
  );
}

/**
 * Expects no serious or critical axe violation outside `excludedSelector`. It retries, because a
 * dialog has too little contrast while it fades in.
 */
export const expectAccessible = (page: Page, excludedSelector = '#panel') =>
  expect.poll(() => findSeriousViolations(page, excludedSelector)).toEqual([]);
