import fc from 'fast-check';
import {compactPush} from '../../domain/api';
import {newId} from '../../domain/model';
import {packBatches} from '../../domain/packing';
import {backendForTests} from '../support/backend';
import {anAthlete, anExercise, aTeam} from '../support/builders';
import {disableRateLimits} from '../support/disableRateLimits';
import {aTimedWorkout} from '../support/manyPasses';
import {createMutatedBodyArbitrary, listPaths} from '../support/mutatedBody';
import {getRunCount} from '../support/runCount';
import {change} from './change';

disableRateLimits();
const backend = backendForTests();
let coach;

beforeEach(async () => {
  coach = await backend.signUp();
});

const {id, workout, detections} = aTimedWorkout(9, {
  corrections: [{kind: 'excludeLap', pass: {epoch: 0, chipId: 'A1', seq: 3}}],
});
const batches = packBatches(detections);

describe('no input makes the server fail', () => {
  const fresh = data => ({...data, id: newId()});
  const pushOf = (kind, data, more?) => () => ({
    since: '0.0.0',
    changes: [change(kind, fresh(data), more)],
  });

  test.each([
    ['an athlete', 'POST', '/sync/push', pushOf('athlete', anAthlete())],
    ['a team', 'POST', '/sync/push', pushOf('team', aTeam([anAthlete()]))],
    ['an exercise', 'POST', '/sync/push', pushOf('exercise', anExercise())],
    ['a workout', 'POST', '/sync/push', pushOf('workout', workout, {batches})],
    [
      'a compact workout',
      'POST',
      '/sync/push',
      () => compactPush(pushOf('workout', workout, {batches})()),
    ],
    ['batches', 'PUT', `/sync/batches/${id}`, () => ({from: 0, batches})],
  ])('in any field of %s', async (_name, method, url, createBody) => {
    const pathCount = listPaths(createBody()).length;
    await fc.assert(
      fc.asyncProperty(createMutatedBodyArbitrary(createBody), async body => {
        const {status} = await coach.call(method, url, body);
        expect([200, 204, 400]).toContain(status);
      }),
      {seed: 7, numRuns: getRunCount(pathCount * 4)},
    );
    expect((await coach.call('GET', '/sync/pull')).status).toBe(200);
  });

  test.each([
    '%00',
    '1',
    '-1.0.0',
    '1.1',
    '1.0.1&since=2.0.2',
    '%ud800',
    '1e9.0.0',
  ])('in the cursor %s', async since => {
    expect((await coach.call('GET', `/sync/pull?since=${since}`)).status).toBe(
      400,
    );
  });
});
