import {sql} from 'kysely';
import {addRecord} from '../../server/sync/ownedRecords';
import {backendForTests, PASSWORD} from '../support/backend';
import {anAthlete, aTeam, passes} from '../support/builders';
import {callTo} from '../support/http';
import {startRelay} from '../support/relay';
import {
  acceptAll,
  dataOf,
  exerciseShare,
  inboxOf,
  workoutShare,
} from '../support/shares';

const backend = backendForTests();

async function userWithWorkouts() {
  const user = await backend.signUp();
  await user.call('POST', '/shares', workoutShare(user.email));
  await user.call('POST', '/shares', workoutShare(user.email));
  await acceptAll(user);
  return user;
}

test('the download holds every record, with detections that anyone can read', async () => {
  const user = await userWithWorkouts();
  const athlete = anAthlete();
  await backend.db.transaction().execute(async trx => {
    await addRecord(trx, user.id, {kind: 'athlete', data: athlete});
    await addRecord(trx, user.id, {kind: 'team', data: aTeam([athlete])});
  });
  await user.call('POST', '/shares', exerciseShare(user.email));

  const {body, headers} = await user.call('GET', '/me/export');
  const workout = {
    title: 'Speed day',
    detections: passes('1@0 1@12340 1@24900', {chipId: 'CHIP1'}),
  };
  expect(body).toMatchObject({
    athletes: [athlete],
    teams: [{athleteIds: [athlete.id]}],
    exercises: [],
    workouts: [workout, workout],
    inbox: [{name: '100 m laps'}],
  });
  expect(body.user).toEqual((await user.call('GET', '/me')).body);
  expect(Object.fromEntries(headers)).toMatchObject({
    'transfer-encoding': 'chunked',
    'content-encoding': 'gzip',
    'cache-control': 'no-store',
  });
});

test('losing the database breaks a download off, and leaves an Accept undone', async () => {
  const user = await userWithWorkouts();
  await user.call('POST', '/shares', exerciseShare(user.email));
  const [{id}] = await inboxOf(user);
  const relay = await startRelay(backend.database.url, 5432);
  try {
    const call = callTo(
      (await backend.start({DATABASE_URL: relay.url})).url,
      user.accessToken,
    );
    relay.cutAt('detection_batches');
    expect(
      await call('GET', '/me/export').then(
        ({status}) => status,
        () => 'broken off',
      ),
    ).not.toBe(200);

    relay.mend();
    relay.cutAt('update "shares"');
    expect(
      (await call('PATCH', `/shares/${id}`, {state: 'accepted'})).status,
    ).toBe(503);
    expect(await dataOf(user)).toMatchObject({exercises: [], inbox: [{id}]});
  } finally {
    relay.close();
  }
});

test('deleting an account leaves no row of it, and others keep what they accepted', async () => {
  const [user, friend] = [await userWithWorkouts(), await backend.signUp()];
  await user.call('POST', '/shares', exerciseShare(friend.email));
  await acceptAll(friend);
  await user.call('POST', '/shares', workoutShare(friend.email));
  await friend.call('POST', '/shares', workoutShare(user.email));
  await user.call('POST', '/auth/reset', {email: user.email});

  expect((await user.call('DELETE', '/me', {password: PASSWORD})).status).toBe(
    204,
  );
  expect((await user.call('GET', '/me')).status).toBe(401);
  for (const {name} of await backend.db.introspection.getTables()) {
    const {rows} = await sql`select * from ${sql.table(name)}`.execute(
      backend.db,
    );
    expect(JSON.stringify(rows)).not.toMatch(
      new RegExp(`${user.id}|${user.email}`),
    );
  }
  expect(await dataOf(friend)).toMatchObject({
    exercises: [{name: '100 m laps'}],
    inbox: [],
  });
});
