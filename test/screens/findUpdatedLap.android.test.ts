import {findUpdatedLap} from '../../src/screens/Live/findUpdatedLap';

const createLap = (number, seq) => ({
  number,
  pass: {epoch: 0, chipId: 'A', seq},
});

test('follows a lap that a late pass has renumbered', () => {
  const laps = [createLap(1, 1), createLap(2, 3)];

  expect(findUpdatedLap(laps, createLap(1, 3))).toBe(laps[1]);
});

test('follows an unfinished lap to its next pass', () => {
  const laps = [createLap(1, 2), createLap(2, 5)];

  expect(findUpdatedLap(laps, createLap(2, 4))).toBe(laps[1]);
});
