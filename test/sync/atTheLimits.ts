import {SYNC_LIMITS} from '../../domain/api';
import {LIMITS} from '../../domain/model';
import {aTeam} from '../support/builders';
import {aClub, theLargestWorkout} from '../support/largest';
import {SyncDevice, syncInTurn} from '../support/syncDevice';

/** Run by limits.test.ts, in a process with little memory. Prints what reached a second device. */
async function main() {
  const {SERVER_URL, ACCESS_TOKEN} = process.env;
  const user = {id: 'coach', credentials: {accessToken: () => ACCESS_TOKEN}};
  const phone = await new SyncDevice(SERVER_URL, user).launch();
  const tablet = await new SyncDevice(SERVER_URL, user).launch();
  const {id, edits} = theLargestWorkout();
  const athlete = aClub(SYNC_LIMITS.changesPerPush + 1);
  const team = [aTeam(athlete.slice(0, LIMITS.teamSize))];
  await phone.store.save({...edits, athlete, team});
  await syncInTurn(await phone.launch(), tablet);

  const {records, store} = await tablet.launch();
  console.log(
    JSON.stringify({
      athletes: records.athlete.length,
      members: records.team[0].athleteIds.length,
      corrections: records.workout[0].corrections.length,
      detections: (await store.loadDetections(id)).length,
    }),
  );
}

void main();
