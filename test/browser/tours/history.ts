import {Routes} from '../../../src/navigation/routes';
import type {Tour} from './tour';

export const historyTour: Tour = {
  async [Routes.WORKOUTS]({page, panel, ...tour}) {
    await page.goto('/workouts');
    await tour.inspectScreen('No workouts yet');
    await panel.loadSampleSeason();
    await tour.inspectScreen('Yesterday');
    await tour.visitOverlay('Filters', 'Filters');
  },

  async [Routes.PROGRESS]({account, library, ...tour}) {
    await account.open('Library');
    await library.pick('Athletes');
    await library.find('searchbox', 'Search athletes').fill('Mara Velden');
    await tour.press('Progress of Mara Velden');
    await tour.inspectScreen('Personal best');
    await library.back();
  },

  async [Routes.LEADERBOARD]({library, ...tour}) {
    await library.pick('Exercises');
    await library.find('searchbox', 'Search exercises').fill('60 m');
    await tour.press('Leaderboard of 60 m sprint');
    await tour.inspectScreen('Mara Velden');
  },

  async [Routes.WORKOUT]({account, workouts, ...tour}) {
    await account.open('Workouts');
    await workouts.open('Yesterday');
    await tour.inspectScreen('Standings');
    await workouts
      .button(/^Rank 1 /)
      .first()
      .click();
    await tour.inspectScreen('Speed per');
    await tour.visitOverlay('Edit name and note', 'Name and note');
    await tour.visitOverlay('Export CSV', 'Export as CSV');
    await tour.visitOverlay('Delete workout', 'Delete this workout?');
  },
};
