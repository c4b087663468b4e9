import {API_PATHS} from '../../domain/api';
import {newId} from '../../domain/model';
import {packBatches} from '../../domain/packing';
import type {TestUser} from '../support/backend';
import {backendForTests, PASSWORD} from '../support/backend';
import {aPlan, aWorkout, passes} from '../support/builders';
import {callTo} from '../support/http';
import {
  acceptAll,
  dataOf,
  exerciseShare,
  workoutShare,
} from '../support/shares';

const backend = backendForTests();
const OPEN_TO_ALL =
  /^\/(auth\/(signup|verify|signin|reset)|support\/messages|health)/;
const routes: {method: string; url: string}[] = [];
let serverUrl: string;
let owner: TestUser;

beforeAll(async () => {
  ({url: serverUrl} = await backend.start({}, app =>
    app.addHook('onRoute', ({method, url}) => {
      routes.push(
        ...[method]
          .flat()
          .filter(each => each !== 'HEAD')
          .map(each => ({method: each, url})),
      );
    }),
  ));
  owner = await backend.signUp('Private name');
  const detections = passes('1@0 1@12340');
  await owner.call(
    'POST',
    '/shares',
    workoutShare(
      owner.email,
      detections,
      aWorkout({title: 'Private workout'}, detections),
    ),
  );
  await acceptAll(owner);
  await owner.call(
    'POST',
    '/shares',
    exerciseShare(owner.email, aPlan({name: 'Private exercise'})),
  );
});

test('the web app and the development proxy know every route as the API’s', () => {
  expect(routes.length).toBeGreaterThan(15);
  expect(routes.filter(({url}) => !API_PATHS.test(url))).toEqual([]);
});

test.each(['no token', 'another user’s token'])(
  'with %s, no route shows or changes anything of a user’s',
  async who => {
    const before = await dataOf(owner);
    const [workout] = before.workouts;
    const secrets = [
      'Private',
      owner.email,
      ...packBatches(workout.detections),
    ];

    for (const {method, url} of routes) {
      for (const id of [owner.id, workout.id, before.inbox[0].id]) {
        const token =
          who === 'no token' ? undefined : (await backend.signUp()).accessToken;
        const ids = {id, ownerId: owner.id, userId: owner.id};
        // Valid for every route that needs an account, so that none stops at validation.
        const body = {
          ...ids,
          ...exerciseShare(backend.newEmail()),
          displayName: 'Intruder',
          password: PASSWORD,
          newPassword: 'the intruder’s password',
          state: 'accepted',
          since: null,
          changes: [
            {
              ...ids,
              kind: 'workout',
              baseRevision: 1,
              draft: {id: newId(), edits: 1},
              updatedAt: Date.now(),
              deleted: true,
            },
          ],
          from: 0,
          batches: packBatches(passes('1@0 1@999')),
        };
        const path = `${url.replace(/:\w+/g, id)}?${new URLSearchParams({...ids, from: '0'})}`;
        const reply = await callTo(serverUrl, token)(
          method,
          path,
          method === 'GET' ? undefined : body,
        );

        if (!OPEN_TO_ALL.test(url)) {
          expect(`${method} ${url} ${reply.status}`).toMatch(
            token ? /(20\d|401|404)$/ : /401$/,
          );
        }
        expect(
          secrets.filter(secret =>
            JSON.stringify([reply.body]).includes(secret),
          ),
        ).toEqual([]);
      }
    }
    expect(await dataOf(owner)).toEqual(before);
    expect(
      (
        await owner.call('POST', '/auth/signin', {
          email: owner.email,
          password: PASSWORD,
        })
      ).status,
    ).toBe(200);
  },
);
