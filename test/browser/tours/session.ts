import {Routes} from '../../../src/navigation/routes';
import type {Tour} from './tour';

export const sessionTour: Tour = {
  async [Routes.NEW_SESSION]({page, panel, session, ...tour}) {
    await page.goto('/session');
    await panel.setMode('Manual');
    await page.getByRole('radio', {name: 'Athlete'}).click();
    await tour.visitOverlay('Add an athlete', 'New athlete');
    await page.getByRole('radio', {name: 'Team'}).click();
    await tour.visitOverlay('Add a team', 'New team');
    await session.addTeam('Relay', ['Mara Velden/A1', 'Kofi Brandel/B2']);
    await tour.inspectScreen('Connected');
    await tour.visitDropdown('Sport');
    await tour.visitOverlay(/^Who is here/, 'Who is here');
  },

  async [Routes.LIVE]({panel, session, ...tour}) {
    await session.start();
    await panel.send('A1', '1@0 2@12500');
    await panel.sendUnknownChip();
    await tour.inspectScreen('C-2291');
    await tour.visitOverlay('Assign chip C-2291', 'Who wears chip');
    await panel.send('X9', '1@20000');
    await tour.visitOverlay('Assign 2 unknown chips', 'Unknown chips');

    await session.row('Mara Velden').click();
    await tour.inspectOverlay('Mara Velden');
    await tour.press(/^Run 1,/);
    await tour.inspectOverlay('Run 1');
    await tour.visitOverlay(/^Give this run/, 'Whose run was it?');

    await tour.press('More');
    await tour.inspectOverlay('This session');
    await tour.visitOverlay(/^Add a latecomer/, 'Add a latecomer');

    await tour.press('Hide 2 unknown chips');
    await tour.press('More');
    await tour.visitOverlay(/^Corrections/, 'Corrections');
  },

  async [Routes.FULL_SCREEN](tour) {
    await tour.press('Full screen');
    await tour.visitOverlay('Choose tiles', 'Choose tiles');
    await tour.inspectScreen('12.50');
    await tour.press('Leave full screen');
  },

  async [Routes.SUMMARY](tour) {
    await tour.press('Stop');
    await tour.inspectOverlay('Stop this session?');
    await tour.press('Stop session');
    await tour.inspectScreen('Session complete');
    await tour.visitOverlay('Discard', 'Discard this workout?');
  },
};
