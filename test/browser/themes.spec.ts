import type {Page} from '@playwright/test';
import {Routes} from '../../src/navigation/routes';
import {TABS} from '../../src/navigation/tabs';
import {expect, expectAccessible, test} from './fixtures';
import {
  expectDarkPalette,
  findColorsOutsideDarkPalette,
  setColorScheme,
} from './support/palette';
import {TOURS} from './tours';
import {createTourContext} from './tours/tour';

async function inspectLightTheme(page: Page) {
  await setColorScheme(page, 'light');
  await expectAccessible(page);
}

async function inspectDarkTheme(page: Page) {
  await setColorScheme(page, 'dark');
  await expectDarkPalette(page);
  // The themes share their markup, so only the colour rules can differ between them.
  await expectAccessible(page, {
    runOnly: ['color-contrast', 'link-in-text-block'],
  });
}

/** Starts with the current theme, because each change re-renders the whole app. */
async function inspectBothThemes(page: Page) {
  const isDark = await page.evaluate(
    () => matchMedia('(prefers-color-scheme: dark)').matches,
  );
  const inspections = [inspectLightTheme, inspectDarkTheme];
  for (const inspect of isDark ? inspections.reverse() : inspections) {
    await inspect(page);
  }
}

test('every screen has a visit in one of the tours', () => {
  const navigators = [Routes.TABS, ...TABS.map(({name}) => name)];
  const visitedScreens = Object.values(TOURS).flatMap(Object.keys);
  expect(new Set([...navigators, ...visitedScreens])).toEqual(
    new Set(Object.values(Routes)),
  );
});

test('acceptance check 12: choosing Dark replaces the palette of a light system', async ({
  page,
}) => {
  await page.goto('/settings');
  await page.getByRole('button', {name: 'Theme, System'}).click();
  expect(await findColorsOutsideDarkPalette(page)).not.toEqual([]);
  await page.getByRole('radio', {name: 'Dark'}).click();
  await expectDarkPalette(page);
});

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(`acceptance check 12: the ${tourName} screens use the dark palette, and pass axe in both themes`, async ({
    page,
    request,
  }) => {
    const context = createTourContext(page, request, stateName =>
      test.step(stateName, () => inspectBothThemes(page)),
    );
    for (const [routeName, visit] of Object.entries(tour)) {
      await test.step(routeName, () => visit(context));
    }
  });
}
