import {mixed, object} from 'yup';
import type {BatchRun} from '../../domain/api';
import {ApiError, SYNC_LIMITS} from '../../domain/api';
import {formatCount} from '../../domain/format/count';
import {LIMITS} from '../../domain/model';
import {batchCountOf, PackingError} from '../../domain/packing';
import {idField, wholeNumberField} from '../../domain/validation';
import type {Routes} from '../context';
import {parse} from '../http/parse';
import {readBatches, receiveAhead} from './batches';
import {cursorField} from './cursor';
import {pull} from './pull';
import {push} from './push';
import {textsField} from './readChanges';

const {batchesPerRequest} = SYNC_LIMITS;
const MOST_BATCHES = batchCountOf(LIMITS.detections);

const pullQuery = object({since: cursorField});
const pushBody = pullQuery.shape({
  shared: textsField,
  changes: mixed<unknown[]>(Array.isArray).required(),
});

const workoutParams = object({workoutId: idField});
const batchesQuery = object({from: wholeNumberField(0, MOST_BATCHES)});
const batchesBody = batchesQuery.shape({
  batches: textsField
    .required()
    .test(
      'count',
      `A request has at most ${batchesPerRequest} batches`,
      ({length}) => length <= batchesPerRequest,
    )
    .test(
      'total',
      `A workout has at most ${formatCount(LIMITS.detections)} detections`,
      ({length}, {parent}) => !(parent.from + length > MOST_BATCHES),
    ),
});

export const syncRoutes: Routes = async (app, {db}) => {
  app.post('/sync/push', async ({userId, body}) =>
    push(db, userId, parse(pushBody, body)),
  );

  app.get('/sync/pull', async ({userId, query}) =>
    pull(db, userId, parse(pullQuery, query).since),
  );

  app.put('/sync/batches/:workoutId', async (request, reply) => {
    const {workoutId} = parse(workoutParams, request.params);
    const run = parse(batchesBody, request.body);
    await receiveAhead(db, request.userId, workoutId, run).catch(error => {
      throw error instanceof PackingError
        ? new ApiError('invalid', error.message, 'batches')
        : error;
    });
    return reply.code(204).send();
  });

  app.get('/sync/batches/:workoutId', async (request): Promise<BatchRun> => {
    const {workoutId} = parse(workoutParams, request.params);
    const {from} = parse(batchesQuery, request.query);
    const held = await readBatches(db, request.userId, [workoutId], from);
    return {from, batches: held.get(workoutId) ?? []};
  });
};
