import type {Detection} from '../model';
import {LIMITS} from '../model';
import type {Range} from './columns';
import {ColumnReader, writeColumn} from './columns';
import {PackingError, readVarints, writeVarints} from './varints';

/** Part of the stored format: every batch of a workout but the last holds exactly this many. */
export const BATCH_SIZE = 500;
/** More than any batch needs, which is under 30,000. */
const LONGEST_BATCH = 32_000;
const VERSION = 1;

const range = (name: string, highest: number, lowest = 0): Range => ({
  name,
  lowest,
  highest,
});
const FORMAT = range("A batch's version", VERSION, VERSION);
const COUNT = range("A batch's size", BATCH_SIZE, 1);
const CHIP_LENGTH = range("A chip id's length", LIMITS.chipIdLength, 1);
const CHIP_CHARACTER = range("A chip id's character code", 0x7e, 0x20);
const EPOCH = range('An epoch', 2 ** 32 - 1);
const SEQ = range('A seq', 2 ** 32 - 1);
const TRANSMITTER = range('A transmitter', LIMITS.transmitterId);
const TIME = range('A time in milliseconds', 2 ** 48 - 1);
const NO_HR = -1;
const HR = range('A heart rate', 255, NO_HR);
const chipRange = (chipCount: number): Range =>
  range("A chip's place in the batch", chipCount - 1);

/** A prime, so that no change to one digit leaves the sum as it was. */
const CHECKSUM_MODULUS = 1_048_573;

/** Without it, most changed characters would read as other times. */
function checksumOf(numbers: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < numbers.length; index++) {
    sum = (sum * 31 + (numbers[index] ?? 0)) % CHECKSUM_MODULUS;
  }
  return sum;
}

/** The version, the count and the chip ids, a column for each field, and a checksum. */
export function packBatch(detections: readonly Detection[]): string {
  if (detections.length < 1 || detections.length > BATCH_SIZE) {
    throw new PackingError(`A batch holds 1 to ${BATCH_SIZE} detections`);
  }
  const places = new Map<string, number>();
  const chips = detections.map(
    ({chipId}) =>
      places.get(chipId) ?? places.set(chipId, places.size).size - 1,
  );
  const chipIds = [...places.keys()];
  const numbers = [VERSION, detections.length, chipIds.length];
  const write = <T>(
    items: readonly T[],
    within: Range,
    valueOf: (item: T) => number,
  ): void => writeColumn(numbers, items.map(valueOf), within);

  write(chipIds, CHIP_LENGTH, chipId => chipId.length);
  write(chipIds.join('').split(''), CHIP_CHARACTER, sign => sign.charCodeAt(0));
  writeColumn(numbers, chips, chipRange(chipIds.length));
  write(detections, EPOCH, pass => pass.epoch);
  write(detections, SEQ, pass => pass.seq);
  write(detections, TRANSMITTER, pass => pass.transmitterId);
  write(detections, TIME, pass => pass.tMs);
  write(detections, HR, pass => pass.hr ?? NO_HR);
  numbers.push(checksumOf(numbers));
  return writeVarints(numbers);
}

type Columns = Record<Exclude<keyof Detection, 'unreadBefore'>, number[]> & {
  chipIds: string[];
};

function readColumns(batch: string): Columns {
  if (batch.length > LONGEST_BATCH) {
    throw new PackingError(`A batch has at most ${LONGEST_BATCH} characters`);
  }
  const numbers = readVarints(batch);
  const checksum = numbers.pop();
  if (checksum !== checksumOf(numbers)) {
    throw new PackingError('A batch does not match its checksum');
  }
  const reader = new ColumnReader(numbers);
  reader.number(FORMAT);
  const count = reader.number(COUNT);
  const lengths = reader.column(reader.number(COUNT), CHIP_LENGTH);
  const codes = reader.column(
    lengths.reduce((sum, length) => sum + length),
    CHIP_CHARACTER,
  );
  const columns = {
    chipIds: lengths.map(length =>
      String.fromCharCode(...codes.splice(0, length)),
    ),
    chipId: reader.column(count, chipRange(lengths.length)),
    epoch: reader.column(count, EPOCH),
    seq: reader.column(count, SEQ),
    transmitterId: reader.column(count, TRANSMITTER),
    tMs: reader.column(count, TIME),
    hr: reader.column(count, HR),
  };
  reader.end();
  return columns;
}

/** Checks the whole batch, without making its detections. */
export const countInBatch = (batch: string): number =>
  readColumns(batch).tMs.length;

export function unpackBatch(batch: string): Detection[] {
  const {chipIds, chipId, epoch, seq, transmitterId, tMs, hr} =
    readColumns(batch);
  return chipId.map((place, index) => {
    const detection: Detection = {
      epoch: epoch[index] ?? 0,
      chipId: chipIds[place] ?? '',
      seq: seq[index] ?? 0,
      transmitterId: transmitterId[index] ?? 0,
      tMs: tMs[index] ?? 0,
    };
    if (hr[index] !== NO_HR) {
      detection.hr = hr[index];
    }
    return detection;
  });
}
