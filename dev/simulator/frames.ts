import type {Pass, Status} from '../../src/services/receiver/codec';
import {PROTOCOL_VERSION} from '../../src/services/receiver/codec';

// The receiver's half of docs/receiver-protocol.md. The app's codec holds the other half.

const CHIP_ID_BYTES = 8;
const BATTERY_UNKNOWN = 255;

const uint = (value: number, length: number): number[] =>
  Array.from({length}, (_, index) => Math.floor(value / 256 ** index) % 256);

export const encodeStatus = (status: Status): Uint8Array =>
  Uint8Array.of(
    PROTOCOL_VERSION,
    ...uint(status.bootId, 4),
    ...uint(status.clockMs, 6),
    ...uint(status.oldestSeq, 4),
    ...uint(status.nextSeq, 4),
    status.batteryPercent ?? BATTERY_UNKNOWN,
  );

export const encodeDetection = (pass: Pass): Uint8Array =>
  Uint8Array.of(
    ...uint(pass.seq, 4),
    ...uint(pass.tMs, 6),
    pass.transmitterId,
    pass.hr ?? 0,
    ...Array.from(pass.chipId.padEnd(CHIP_ID_BYTES, '\0'), sign =>
      sign.charCodeAt(0),
    ),
  );

export function decodeSendFrom(frame: Uint8Array): number {
  if (frame.length !== 5 || frame[0] !== 0x01) {
    throw new Error('The receiver does not know this Control frame');
  }
  return new DataView(frame.buffer, frame.byteOffset).getUint32(1, true);
}
