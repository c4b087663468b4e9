import type {APIRequestContext, Page} from '@playwright/test';
import type {Routes} from '../../../src/navigation/routes';
import {accountOf} from '../support/account';
import {libraryOf} from '../support/library';
import {panelOf} from '../support/panel';
import {sessionOf} from '../support/session';
import {workoutsOf} from '../support/workouts';

export type RouteName = (typeof Routes)[keyof typeof Routes];

/** Checks what is on the screen. `stateName` identifies it in a failure. */
type Inspect = (stateName: string) => Promise<void>;

export function createTourContext(
  page: Page,
  request: APIRequestContext,
  inspect: Inspect,
) {
  const session = sessionOf(page);
  const getOverlay = (title: string | RegExp) =>
    page.getByRole('dialog', {name: title});

  /** Waits for the sheet or dialog with this `title`, and inspects it. */
  async function inspectOverlay(title: string) {
    await getOverlay(title).waitFor();
    await inspect(title);
  }

  async function closeOverlay(title: string) {
    await page.keyboard.press('Escape');
    await getOverlay(title).waitFor({state: 'detached'});
  }

  return {
    page,
    request,
    session,
    account: accountOf(page),
    library: libraryOf(page),
    panel: panelOf(page),
    workouts: workoutsOf(page),
    press: session.press,
    inspectOverlay,
    closeOverlay,

    /** Waits until `text` is visible, and inspects the screen. */
    async inspectScreen(text: string) {
      await page
        .getByRole('main')
        .getByText(text)
        .filter({visible: true})
        .first()
        .waitFor();
      await inspect(text);
    },
    /** Presses `buttonName`, inspects the overlay that it opens, and closes that. */
    async visitOverlay(buttonName: string | RegExp, title: string) {
      await session.press(buttonName);
      await inspectOverlay(title);
      await closeOverlay(title);
    },
    async visitDropdown(label: string) {
      await page.getByRole('combobox', {name: label, exact: true}).click();
      await page.getByRole('dialog').getByRole('option').first().waitFor();
      await inspect(`${label} options`);
      await page.getByRole('option', {selected: true}).click();
    },
  };
}

type TourContext = ReturnType<typeof createTourContext>;

/** Visits that run in order on one page. Each inspects its route's states, sheets and dialogs. */
export type Tour = Partial<
  Record<RouteName, (context: TourContext) => Promise<void>>
>;
