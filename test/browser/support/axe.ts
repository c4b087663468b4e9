import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';

// react-native-web takes the role from a sheet while another modal covers it.
const TOP_MODAL = '[aria-modal][role]';
const COVERED_MODAL = '[aria-modal]:not([role])';

interface ScanOptions {
  /** The element to scan while no modal is open. */
  rootSelector?: string;
  /** The ids of the rules to run, in place of axe's default set. */
  runOnly?: string[];
}

async function findSeriousViolations(
  page: Page,
  {rootSelector = '#app', runOnly}: ScanOptions,
) {
  // Parsing axe costs more than running it, so each document loads it once.
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const isModalOpen = (await page.locator(TOP_MODAL).count()) > 0;
  return page.evaluate(
    async ({context, options}) => {
      const {violations} = await window.axe.run(context, options);
      return violations
        .filter(({impact}) => impact === 'serious' || impact === 'critical')
        .flatMap(({id, nodes}) => nodes.map(({html}) => `${id}: ${html}`));
    },
    {
      context: {
        include: isModalOpen ? TOP_MODAL : rootSelector,
        exclude: COVERED_MODAL,
      },
      options: {
        runOnly,
        resultTypes: ['violations'],
        selectors: false,
        // This rule is slow, and its findings are only moderate.
        rules: {region: {enabled: false}},
      },
    },
  );
}

/**
 * Expects no serious or critical axe violation in the open modal, or else on the screen. It
 * retries, because a dialog has too little contrast while it fades in.
 */
export const expectAccessible = (page: Page, options: ScanOptions = {}) =>
  expect.poll(() => findSeriousViolations(page, options)).toEqual([]);
