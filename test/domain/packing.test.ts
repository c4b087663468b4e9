import fc from 'fast-check';
import {
  BATCH_SIZE,
  checkBatches,
  detectionId,
  packBatches,
  PackingError,
  unpackBatch,
  unpackBatches,
} from '../../domain/packing';
import {passes} from '../support/builders';
import {manyPasses} from '../support/manyPasses';
import {getRunCount} from '../support/runCount';

const upTo = (max: number) => fc.integer({min: 0, max});
const detection = fc.record(
  {
    epoch: upTo(2 ** 32 - 1),
    chipId: fc.string({minLength: 1, maxLength: 8}),
    seq: upTo(2 ** 32 - 1),
    transmitterId: upTo(255),
    tMs: upTo(2 ** 48 - 1),
    hr: upTo(255),
  },
  {
    requiredKeys: ['epoch', 'chipId', 'seq', 'transmitterId', 'tMs'],
    noNullPrototype: true,
  },
);
const [pass] = passes('1@0');

test('any detections come back as they were, in their order', () => {
  fc.assert(
    fc.property(fc.array(detection), detections => {
      expect(unpackBatches(packBatches(detections))).toStrictEqual(detections);
    }),
    {seed: 1, numRuns: getRunCount(300)},
  );
});

test('the least regular batch there can be is still read', () => {
  const detections = Array.from({length: BATCH_SIZE}, (_, n) => {
    const swing = (highest: number) => (n % 2) * highest;
    const chipId = [...(n % 256).toString(2).padStart(8, '0')]
      .map((bit, at) => (at % 2 ? '}~' : n < 256 ? ' !' : '#$')[bit])
      .join('');
    return {
      epoch: swing(2 ** 32 - 1),
      chipId,
      seq: swing(2 ** 32 - 1),
      transmitterId: swing(255),
      tMs: swing(2 ** 48 - 1),
      hr: swing(255),
    };
  });
  expect(unpackBatches(packBatches(detections))).toEqual(detections);
});

test('a batch written by version 1 is still read', () => {
  expect(unpackBatch('BDBBEBiEfBAABAABACBCAAAojYgxYBBA333R')).toEqual(
    passes('1@0 1@12340 1@24900'),
  );
});

test('a session takes under 7 characters a detection, in full batches but the last', () => {
  const batches = packBatches(manyPasses(1_001));
  expect(batches.map(batch => unpackBatch(batch).length)).toEqual([
    500, 500, 1,
  ]);
  expect(batches.join('').length).toBeLessThan(7 * 1_001);
  expect(() => checkBatches(batches, 1_001)).not.toThrow();
  expect(() => checkBatches(batches, 1_002)).toThrow(PackingError);
  expect(() => checkBatches(batches.slice(0, 2), 1_001)).toThrow(PackingError);
});

test.each([
  {tMs: 2 ** 48},
  {tMs: -1},
  {tMs: 0.5},
  {tMs: NaN},
  {seq: 2 ** 32},
  {transmitterId: 256},
  {hr: 256},
  {chipId: ''},
  {chipId: 'NINECHARS'},
  {chipId: 'É1'},
])('%j is refused, not stored as something else', changes => {
  expect(() => packBatches([pass, {...pass, ...changes}])).toThrow(
    PackingError,
  );
});

describe('damaged text', () => {
  const [batch] = packBatches(manyPasses(30));

  test('is refused if cut short anywhere, or extended', () => {
    for (let length = 0; length < batch.length; length++) {
      expect(() => unpackBatch(batch.slice(0, length))).toThrow(PackingError);
    }
    expect(() => unpackBatch(`${batch}A`)).toThrow(PackingError);
  });

  test('gives valid detections or a PackingError', () => {
    fc.assert(
      fc.property(
        fc.nat(batch.length),
        fc.nat(4),
        fc.oneof(fc.base64String(), fc.string({unit: 'binary'})),
        (at, cut, inserted) => {
          let detections = [];
          try {
            detections = unpackBatch(
              batch.slice(0, at) + inserted + batch.slice(at + cut),
            );
          } catch (error) {
            return error instanceof PackingError;
          }
          expect(unpackBatches(packBatches(detections))).toEqual(detections);
        },
      ),
      {seed: 2, numRuns: getRunCount(3_000)},
    );
  });
});

test("a detection's id is the same for a repeat, and differs with workout, epoch, chip or seq", () => {
  const others = [{epoch: 1}, {chipId: 'B2'}, {seq: 1}, {tMs: 5}].map(changes =>
    detectionId('w', {...pass, ...changes}),
  );
  expect(others.pop()).toBe(detectionId('w', pass));
  expect(
    new Set([...others, detectionId('w', pass), detectionId('x', pass)]).size,
  ).toBe(5);
});
