import fc from 'fast-check';
import {encodeDetection, encodeStatus} from '../../../dev/simulator/frames';
import {chipIdField} from '../../../domain/validation/fields';
import {CatchUp} from '../../../src/services/receiver/CatchUp';
import {
  decodeDetection,
  decodeStatus,
  encodeSendFrom,
} from '../../../src/services/receiver/codec';
import {getRunCount} from '../../support/runCount';

const bytes = (hex: string) =>
  new Uint8Array(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
const withChip = (hex: string) =>
  decodeDetection(bytes(`2a000000 343000000000 01 00 ${hex}`));
const uint = (bits: number) =>
  fc.bigInt(0n, 2n ** BigInt(bits) - 1n).map(Number);
const SEEDED = {seed: 7, numRuns: getRunCount(500)};

const anyPass = fc.record({
  seq: uint(32),
  tMs: uint(48),
  transmitterId: uint(8),
  hr: fc.integer({min: 1, max: 255}),
  chipId: fc.stringMatching(/^[A-Z0-9#-]{1,8}$/),
});
const anyFrame = fc.oneof(
  fc.uint8Array({maxLength: 40}),
  fc.uint8Array({minLength: 20, maxLength: 20, min: 31, max: 127}),
  fc
    .tuple(anyPass, fc.nat(12), fc.nat(30), uint(8))
    .map(([pass, seq, place, byte]) =>
      encodeDetection({...pass, seq}).fill(byte, place, place + 1),
    ),
);

describe('the worked examples of the protocol', () => {
  test('Status', () => {
    expect(
      decodeStatus(bytes('01 d4c3b2a1 905f01000000 00000000 2b000000 52')),
    ).toEqual({
      kind: 'status',
      status: {
        bootId: 0xa1b2c3d4,
        clockMs: 90_000,
        oldestSeq: 0,
        nextSeq: 43,
        batteryPercent: 82,
      },
    });
  });

  test('Detection', () => {
    expect(
      decodeDetection(bytes('2a000000 343000000000 01 ae 432d313030310000')),
    ).toEqual({
      kind: 'pass',
      pass: {seq: 42, tMs: 12_340, transmitterId: 1, hr: 174, chipId: 'C-1001'},
    });
  });

  test('Control', () => {
    expect(encodeSendFrom(300)).toEqual(bytes('01 2c010000'));
  });
});

test('a chip id is read without case, and a heart rate of 0 is none', () => {
  expect(withChip('6131000000000000').pass).toStrictEqual({
    seq: 42,
    tMs: 12_340,
    transmitterId: 1,
    chipId: 'A1',
  });
});

test.each([
  ['empty', '0000000000000000'],
  ['only spaces', '2020000000000000'],
  ['not ASCII', '41e9000000000000'],
  ['ended by a line feed', '410a000000000000'],
  ['continued after its padding', '4100420000000000'],
  ['cut short', '41000000000000'],
  ['too long', '410000000000000000'],
])('a frame is bad if its chip id is %s', (_, hex) => {
  expect(withChip(hex)).toEqual({kind: 'bad', seq: 42});
});

test('every value of every field survives the trip', () => {
  fc.assert(
    fc.property(anyPass, uint(32), (pass, bootId) => {
      const status = {
        bootId,
        clockMs: pass.tMs,
        oldestSeq: Math.floor(pass.seq / 2),
        nextSeq: pass.seq,
        batteryPercent: pass.hr <= 100 ? pass.hr : null,
      };
      expect(decodeDetection(encodeDetection(pass)).pass).toEqual(pass);
      expect(decodeStatus(encodeStatus(status)).status).toEqual(status);
    }),
    SEEDED,
  );
});

test('whatever bytes arrive, only sound passes come out, in order and without a hidden hole', () => {
  fc.assert(
    fc.property(fc.array(anyFrame, {size: 'medium'}), frames => {
      let last = {epoch: 0, seq: -1};
      const catchUp = new CatchUp(
        {bootId: 1, epoch: 0, nextSeq: 0, lostPasses: 0},
        {
          askFrom() {},
          onCursor() {},
          onDetection(pass) {
            expect(chipIdField.validateSync(pass.chipId)).toBe(pass.chipId);
            expect(pass.epoch > last.epoch || pass.seq === last.seq + 1).toBe(
              true,
            );
            last = pass;
          },
        },
      );
      for (const frame of frames) {
        catchUp.takeFrame(decodeDetection(frame));
        const asStatus = decodeStatus(frame);
        if (asStatus.kind === 'status') {
          catchUp.takeStatus(asStatus.status);
        }
      }
    }),
    SEEDED,
  );
});
