import {Routes} from '../../../src/navigation/routes';
import type {Tour} from './tour';

export const libraryTour: Tour = {
  async [Routes.LIBRARY]({page, ...tour}) {
    await page.goto('/library');
    await tour.inspectScreen('No exercises yet');
  },

  async [Routes.EXERCISE_EDITOR]({library, ...tour}) {
    await tour.press('New exercise');
    await tour.press('Add a transmitter');
    await tour.press('Save exercise');
    await tour.inspectScreen('Enter a name');
    await tour.visitOverlay('Transmitter 2', 'Transmitter 2');
    await library.back();
    await tour.inspectOverlay('Discard your changes?');
    await library.answer('Discard');
  },

  async [Routes.IMPORT]({library, ...tour}) {
    await library.press('Import');
    await tour.inspectScreen('Choose a file');
    await library.chooseFile('dev/files/myfreelap.csv');
    await tour.inspectScreen('myfreelap.csv');
    await library.chooseFile({
      name: 'squad.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from('Name\nSøren\n', 'latin1'),
    });
    await tour.inspectScreen('Which alphabet are the names in?');
    await library.chooseFile('dev/files/roster.csv');
    await tour.inspectScreen('Ready to import 5 athletes');
    await library.press('Import');
  },

  async [Routes.ATHLETE_EDITOR]({library, ...tour}) {
    await tour.inspectScreen('New athlete');
    await tour.press(/^Zoé Marlin/);
    await tour.press('Use the next chip heard');
    await tour.inspectScreen('Listening');
    await tour.visitOverlay('Delete athlete', 'Delete Zoé Marlin?');
    await library.back();
  },

  async [Routes.TEAM_EDITOR]({library, ...tour}) {
    await library.pick('Teams');
    await library
      .find('button', /athletes$/)
      .first()
      .click();
    await tour.inspectScreen('Save team');
  },
};
