import type {Detection} from '../../../domain/model';
import {normalizeChipId} from '../../../domain/model';

export const PROTOCOL_VERSION = 1;

export const UUIDS = {
  service: '2b2a0001-9952-40ed-8419-7f60a6db1773',
  status: '2b2a0002-9952-40ed-8419-7f60a6db1773',
  detection: '2b2a0003-9952-40ed-8419-7f60a6db1773',
  control: '2b2a0004-9952-40ed-8419-7f60a6db1773',
} as const;

const FRAME_BYTES = 20;
const SEQ_BYTES = 4;
const SEND_FROM = 0x01;
const PADDED_CHIP_ID = /^([ -~]+)\0*$/;

export interface Status {
  bootId: number;
  clockMs: number;
  oldestSeq: number;
  nextSeq: number;
  batteryPercent: number | null;
}

export type StatusFrame =
  | {kind: 'status'; status: Status}
  | {kind: 'otherVersion'; version: number}
  | {kind: 'bad'};

/** A detection as the receiver knows it. Epochs are the app's own. */
export type Pass = Omit<Detection, 'epoch'>;

export type DetectionFrame =
  | {kind: 'pass'; pass: Pass}
  /** `seq` is what the first bytes say, if there are enough of them. */
  | {kind: 'bad'; seq: number | null};

/** Little-endian. Multiplies, since a shift would cut a six-byte clock to four. */
function uintAt(bytes: Uint8Array, offset: number, length: number): number {
  let value = 0;
  for (let index = offset + length - 1; index >= offset; index -= 1) {
    value = value * 256 + (bytes[index] ?? 0);
  }
  return value;
}

export function decodeStatus(bytes: Uint8Array): StatusFrame {
  // The version comes before the length, which another version is free to change.
  const version = bytes[0] ?? PROTOCOL_VERSION;
  if (version !== PROTOCOL_VERSION) {
    return {kind: 'otherVersion', version};
  }
  const battery = uintAt(bytes, 19, 1);
  const status = {
    bootId: uintAt(bytes, 1, 4),
    clockMs: uintAt(bytes, 5, 6),
    oldestSeq: uintAt(bytes, 11, SEQ_BYTES),
    nextSeq: uintAt(bytes, 15, SEQ_BYTES),
    batteryPercent: battery <= 100 ? battery : null,
  };
  return bytes.length === FRAME_BYTES && status.oldestSeq <= status.nextSeq
    ? {kind: 'status', status}
    : {kind: 'bad'};
}

export function decodeDetection(bytes: Uint8Array): DetectionFrame {
  const seq = uintAt(bytes, 0, SEQ_BYTES);
  if (bytes.length !== FRAME_BYTES) {
    return {kind: 'bad', seq: bytes.length < SEQ_BYTES ? null : seq};
  }
  const padded = String.fromCharCode(...bytes.subarray(12));
  const chipId = normalizeChipId(PADDED_CHIP_ID.exec(padded)?.[1] ?? '');
  if (!chipId) {
    return {kind: 'bad', seq};
  }
  const pass: Pass = {
    seq,
    tMs: uintAt(bytes, 4, 6),
    transmitterId: uintAt(bytes, 10, 1),
    chipId,
  };
  const hr = uintAt(bytes, 11, 1);
  if (hr > 0) {
    pass.hr = hr;
  }
  return {kind: 'pass', pass};
}

export function encodeSendFrom(seq: number): Uint8Array {
  const frame = new DataView(new ArrayBuffer(1 + SEQ_BYTES));
  frame.setUint8(0, SEND_FROM);
  frame.setUint32(1, seq, true);
  return new Uint8Array(frame.buffer);
}
