import {sql} from 'kysely';
import {API_LIMITS, SYNC_LIMITS} from '../../domain/api';
import {backendForTests} from '../support/backend';
import {aTimedWorkout} from '../support/manyPasses';
import {
  devicesOfOneCoach,
  loseRequest,
  type SyncDevice,
  syncInTurn,
} from '../support/syncDevice';

const SMALL_DETECTION_COUNT = 100;
const LARGE_DETECTION_COUNT = SYNC_LIMITS.inlineDetections + 1;

const backend = backendForTests();
let phone: SyncDevice, tablet: SyncDevice;

beforeEach(async () => {
  [phone, tablet] = await devicesOfOneCoach(backend);
});

async function saveWorkout(detectionCount: number) {
  const {id, edits} = aTimedWorkout(detectionCount);
  await phone.store.save(edits);
  return id;
}

async function getStoredBytes() {
  const {stored_bytes} = await backend.db
    .selectFrom('sync_counters')
    .select('stored_bytes')
    .where('owner_id', '=', phone.user.id)
    .executeTakeFirstOrThrow();
  return stored_bytes;
}

const setStoredBytes = (stored_bytes: number) =>
  backend.db
    .insertInto('sync_counters')
    .values({owner_id: phone.user.id, revision: 0, stored_bytes})
    .onConflict(conflict =>
      conflict.column('owner_id').doUpdateSet({stored_bytes}),
    )
    .execute();

describe('the storage limit', () => {
  test.each([SMALL_DETECTION_COUNT, LARGE_DETECTION_COUNT])(
    'refuses a workout of %i detections, which stays on the device',
    async detectionCount => {
      await setStoredBytes(API_LIMITS.accountBytes);
      const id = await saveWorkout(detectionCount);
      await syncInTurn(phone, tablet);

      expect(phone.find('workout', id)!.sync.conflict).toEqual({
        reason: 'refused',
        message: expect.stringContaining('the limit is 1 GB'),
      });
      expect((await phone.store.loadDetections(id)).length).toBe(
        detectionCount,
      );
      expect(tablet.records.workout).toEqual([]);
    },
  );

  test('allows a deletion in an account that exceeds it', async () => {
    const id = await saveWorkout(SMALL_DETECTION_COUNT);
    await syncInTurn(phone, tablet);
    await setStoredBytes(2 * API_LIMITS.accountBytes);
    await phone.store.remove('workout', id);
    await syncInTurn(phone, tablet);
    expect(tablet.records.workout).toEqual([]);
  });

  test.each([SMALL_DETECTION_COUNT, LARGE_DETECTION_COUNT])(
    'counts an edited workout of %i detections until it is deleted',
    async detectionCount => {
      const id = await saveWorkout(detectionCount);
      await phone.sync.run();
      await phone.edit('workout', id, {title: 'Höhentraining'});
      await phone.sync.run();
      expect(await getStoredBytes()).toBeGreaterThan(detectionCount);

      await phone.store.remove('workout', id);
      await phone.sync.run();
      expect(await getStoredBytes()).toBe(0);
    },
  );
});

describe('the sweep', () => {
  /** Uploads the batches, then loses the second push, which would have stored the record. */
  async function interruptUpload() {
    const id = await saveWorkout(LARGE_DETECTION_COUNT);
    phone.once(/push/, loseRequest, 2);
    await expect(phone.sync.run()).rejects.toThrow();
    return id;
  }

  async function sweepAfterDays(dayCount: number) {
    await backend.db
      .updateTable('uploads')
      .set({expires_at: sql`expires_at - make_interval(days => ${dayCount})`})
      .execute();
    // An instance sweeps as it starts.
    await backend.start();
  }

  test('keeps an interrupted upload for 6 days', async () => {
    await interruptUpload();
    await sweepAfterDays(6);
    expect(await getStoredBytes()).toBeGreaterThan(0);
  });

  test('deletes an interrupted upload after 8 days', async () => {
    await interruptUpload();
    await sweepAfterDays(8);
    expect(await getStoredBytes()).toBe(0);
  });

  test('lets the device restart an upload that was deleted', async () => {
    const id = await interruptUpload();
    await sweepAfterDays(8);
    await syncInTurn(phone, tablet);
    expect((await tablet.store.loadDetections(id)).length).toBe(
      LARGE_DETECTION_COUNT,
    );
  });

  test('keeps the batches of a completed upload', async () => {
    const id = await saveWorkout(LARGE_DETECTION_COUNT);
    await phone.sync.run();
    await sweepAfterDays(8);
    await tablet.sync.run();
    expect((await tablet.store.loadDetections(id)).length).toBe(
      LARGE_DETECTION_COUNT,
    );
  });
});
