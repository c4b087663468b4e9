import {amendWorkout} from '../../src/services/recorder/amendWorkout';
import {backendForTests} from '../support/backend';
import {anAthlete, aTeam} from '../support/builders';
import {aTimedWorkout} from '../support/manyPasses';
import {devicesOfOneCoach, syncInTurn} from '../support/syncDevice';

const backend = backendForTests();
const athlete = anAthlete({name: 'Mara'});
let here, there, seen;

beforeEach(async () => {
  [here, there] = await devicesOfOneCoach(backend);
  await here.store.save({athlete: [athlete]});
  seen = here.find('athlete', athlete.id);
  await syncInTurn(here, there);
});

const saveForm = changes =>
  here.store.save({athlete: [{...athlete, ...changes}], basedOn: [seen]});

async function pullEdit(kind, id, changes) {
  await there.edit(kind, id, changes);
  await syncInTurn(there, here);
}

test('a form that stayed open across a pull is saved as a copy, beside the pulled edit', async () => {
  await pullEdit('athlete', athlete.id, {maxHr: 190});
  await saveForm({name: 'Mine'});
  await syncInTurn(here, there);
  expect(there.records.athlete).toMatchObject([
    {name: 'Mara', maxHr: 190, chipId: 'A1'},
    {name: 'Mine (copy)', chipId: null},
  ]);
  expect(here.find('athlete', athlete.id).sync).toMatchObject({
    state: 'conflict',
    conflict: {reason: 'bothChanged', copyId: there.records.athlete[1].id},
  });
});

test('a form outlives the deletion of its record, as a copy that says why', async () => {
  await there.store.remove('athlete', athlete.id);
  await syncInTurn(there, here);
  await saveForm({name: 'Mine'});
  await here.sync.run();
  expect(here.records.athlete).toMatchObject([
    {name: 'Mine (copy)', sync: {conflict: {reason: 'deletedElsewhere'}}},
  ]);
});

test.each([
  ['only its own push was confirmed', {}, {name: 'Mine'}, 'Mine'],
  ['the form changed nothing', {name: 'Theirs'}, {}, 'Theirs'],
  ['both made one change', {name: 'Same'}, {name: 'Same'}, 'Same'],
])('there is no copy if %s', async (_case, theirs, mine, name) => {
  await pullEdit('athlete', athlete.id, theirs);
  await saveForm(mine);
  await syncInTurn(here, there);
  expect(here.records.athlete).toMatchObject([{name, sync: {state: 'synced'}}]);
});

test("a team's form makes no copy because one of its athletes was deleted", async () => {
  const other = anAthlete({chipId: 'B2'});
  const team = aTeam([athlete, other]);
  await here.store.save({athlete: [other], team: [team]});
  await here.store.remove('athlete', other.id);
  const shown = here.find('team', team.id);
  await here.store.save({team: [{...shown, name: 'Relay'}], basedOn: [shown]});
  expect(here.records.team).toMatchObject([{name: 'Relay'}]);
});

test.each([
  [{note: 'Windy'}, ['Mine (copy): ', 'Speed day: Windy']],
  [{corrections: [{kind: 'hideChip', chipId: 'A2'}]}, ['Mine: ']],
])("a workout's name form loses no pulled %j", async (theirs, expected) => {
  const {id, edits, detections} = aTimedWorkout(600);
  await here.store.save(edits);
  await syncInTurn(here, there);
  await pullEdit('workout', id, theirs);
  const form = {title: 'Speed day', note: ''};
  await amendWorkout(here.store, id, () => ({...form, title: 'Mine'}), form);
  await syncInTurn(here, there);

  const {workout} = there.records;
  expect(workout.map(one => `${one.title}: ${one.note}`).sort()).toEqual(
    expected,
  );
  expect(there.find('workout', id)).toMatchObject(theirs);
  for (const each of workout) {
    expect(await there.store.loadDetections(each.id)).toEqual(detections);
  }
});
