import {backendForTests} from '../support/backend';
import {anAthlete} from '../support/builders';
import {aTimedWorkout} from '../support/manyPasses';
import {
  devicesOfOneCoach,
  loseReply,
  loseRequest,
  syncInTurn,
} from '../support/syncDevice';

const backend = backendForTests();
const {id, edits, detections} = aTimedWorkout(600);
let here, there;

beforeEach(async () => {
  [here, there] = await devicesOfOneCoach(backend);
  await here.store.save(edits);
  await syncInTurn(here, there);
});

const rename = (device, title) => device.edit('workout', id, {title});
const titles = device => device.records.workout.map(({title}) => title).sort();
const syncOf = device => device.find('workout', id).sync;

async function failedSync(meddle) {
  here.once(/push/, meddle);
  await expect(here.sync.run()).rejects.toMatchObject({code: 'unreachable'});
}

describe('when both sides changed', () => {
  test("the server's version stays, marked until seen, beside a copy with its own detections", async () => {
    await rename(there, 'Theirs');
    await rename(here, 'Mine');
    await syncInTurn(there, here, there);
    expect(titles(there)).toEqual(['Mine (copy)', 'Theirs']);

    await rename(there, 'Theirs again');
    await syncInTurn(there, await here.launch());
    const {state, conflict} = syncOf(here);
    expect([state, conflict.reason]).toEqual(['conflict', 'bothChanged']);
    await here.sync.markSeen('workout', id);
    expect(syncOf(here)).toEqual(syncOf(there));

    await here.store.remove('workout', id);
    await syncInTurn(here, there);
    expect(await here.store.loadDetections(conflict.copyId)).toEqual(
      detections,
    );
    expect(await there.store.loadDetections(conflict.copyId)).toEqual(
      detections,
    );
  });

  test("an athlete's copy has no chip, and a long name is cut to fit", async () => {
    const athlete = anAthlete();
    await here.store.save({athlete: [athlete]});
    await syncInTurn(here, there);
    await there.edit('athlete', athlete.id, {maxHr: 190});
    await here.edit('athlete', athlete.id, {name: `${'Z'.repeat(52)}🏃🏃🏃🏃`});
    await syncInTurn(there, here, there);
    expect(there.records.athlete).toMatchObject([
      {chipId: 'A1', maxHr: 190},
      {chipId: null, name: `${'Z'.repeat(52)} (copy)`},
    ]);
  });

  test('equal content is no conflict, nor are two deletions', async () => {
    await rename(there, 'Same');
    await rename(here, 'Same');
    await syncInTurn(there, here);
    expect([titles(here), syncOf(here).state]).toEqual([['Same'], 'synced']);

    await there.store.remove('workout', id);
    await here.store.remove('workout', id);
    await syncInTurn(there, here);
    expect(here.records).toMatchObject({workout: [], pendingCount: 0});
  });

  test('an edit here outlives a deletion there, as a copy that says why', async () => {
    await there.store.remove('workout', id);
    await rename(here, 'Mine');
    await syncInTurn(there, here, there);
    const [copy] = here.records.workout;
    expect(titles(there)).toEqual(['Mine (copy)']);
    expect(copy.sync).toMatchObject({
      state: 'conflict',
      conflict: {reason: 'deletedElsewhere'},
    });
    expect(await there.store.loadDetections(copy.id)).toEqual(detections);
  });

  test('an edit there outlives a deletion here, and the user is told', async () => {
    await rename(there, 'Theirs');
    await here.store.remove('workout', id);
    await syncInTurn(there, here, there);
    expect([titles(here), titles(there)]).toEqual([['Theirs'], ['Theirs']]);
    expect(syncOf(here).conflict).toEqual({reason: 'editedElsewhere'});
    expect(await here.store.loadDetections(id)).toEqual(detections);
  });
});

describe('when the reply to a push is lost', () => {
  beforeEach(async () => {
    await rename(here, 'First');
    await failedSync(loseReply);
    await here.launch();
  });

  test.each([
    ['nobody edits', 'First', async () => {}],
    ['the user edits again', 'Second', () => rename(here, 'Second')],
    [
      'another device builds on it',
      'Theirs',
      () => there.sync.run().then(() => rename(there, 'Theirs')),
    ],
  ])('there is no copy if %s', async (_case, title, meanwhile) => {
    await meanwhile();
    await syncInTurn(there, here, there);
    expect([titles(here), titles(there)]).toEqual([[title], [title]]);
    expect(syncOf(here).state).toBe('synced');
  });

  test('a new record that is then deleted goes from the server too', async () => {
    const athlete = anAthlete();
    await here.store.save({athlete: [athlete]});
    await failedSync(loseReply);
    await here.store.remove('athlete', athlete.id);
    await syncInTurn(here, there);
    expect([here.records.athlete, there.records.athlete]).toEqual([[], []]);
  });
});

test('a push that arrives after its own retry undoes nothing', async () => {
  let arriveLate;
  await rename(here, 'First');
  await failedSync(send => {
    arriveLate = send;
    return loseRequest();
  });
  await rename(here, 'Second');
  await here.sync.run();
  await (await arriveLate()).text();
  await there.sync.run();
  expect(titles(there)).toEqual(['Second']);
});

test('a record that is edited while its push is under way is pushed again', async () => {
  await rename(here, 'First');
  here.once(/push/, send => rename(here, 'Second').then(send));
  await syncInTurn(here, there);
  expect([titles(here), titles(there)]).toEqual([['Second'], ['Second']]);
});

test('a pull never overwrites a pending record', async () => {
  await rename(there, 'Theirs');
  here.once(/pull/, send => rename(here, 'Mine').then(send));
  await syncInTurn(there, here);
  expect([titles(here), syncOf(here).state]).toEqual([['Mine'], 'pending']);
  await here.sync.run();
  expect(titles(here)).toEqual(['Mine (copy)', 'Theirs']);
});
