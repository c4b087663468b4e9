import type {Page} from '@playwright/test';

/** The Library's screens. A name given as text is the whole name. */
export function libraryOf(page: Page) {
  const main = page.getByRole('main');
  const find = (role, name) => main.getByRole(role, {name, exact: true});
  const press = name => find('button', name).click();

  return {
    main,
    find,
    press,
    field: name => find('textbox', name),
    pick: name => find('radio', name).click(),
    back: () => page.getByRole('button', {name: 'Back', exact: true}).click(),
    async answer(name) {
      await page.getByRole('dialog').getByRole('button', {name}).click();
      await page.getByRole('dialog').waitFor({state: 'hidden'});
    },
    async select(label, name) {
      await find('combobox', label).click();
      await page.getByRole('option', {name, exact: true}).click();
    },
    async search(shelf, query) {
      await page.goto(`/library?shelf=${shelf}`);
      await find('searchbox', `Search ${shelf}`).fill(query);
    },
    async chooseFile(file) {
      const chooser = page.waitForEvent('filechooser');
      await press(/^Choose a(nother)? file/);
      await (await chooser).setFiles(file);
    },
  };
}
