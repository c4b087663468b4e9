import {
  countOf,
  createFormatter,
  formatDistance,
  formatElapsed,
  formatSpeed,
  formatTime,
  parseDistance,
  preservePartOrder,
} from '../../domain/format';
import {DEFAULT_SETTINGS} from '../../domain/model';

test.each([
  [9030, 20, '9.04', '00:09.04'],
  [9029, 20, '9.02', '00:09.02'],
  [59990, 20, '60.00', '01:00.00'],
  [3_600_000, 20, '3600.00', '1:00:00.00'],
  [5630, 10, '5.63', '00:05.63'],
  [71011, 1, '71.011', '01:11.011'],
  [12449.5, 20, '12.44', '00:12.44'],
])(
  '%d ms at a resolution of %d ms is %s or %s',
  (timeMs, resolutionMs, seconds, minutes) => {
    expect(formatTime(timeMs, 'ss.hh', resolutionMs)).toBe(seconds);
    expect(formatTime(timeMs, 'mm:ss.hh', resolutionMs)).toBe(minutes);
  },
);

test('every half-way time rounds up', () => {
  const halves = Array.from({length: 5000}, (_, step) => step * 20 + 10);
  expect(
    halves.filter(
      ms => formatTime(ms, 'ss.hh', 20) !== ((ms + 10) / 1000).toFixed(2),
    ),
  ).toEqual([]);
});

test.each([
  [8, 'm/s', '8.00'],
  [8, 'km/h', '28.80'],
  [8, 'mph', '17.90'],
  [8, 'min/km', '2:05'],
  [3.335, 'min/km', '5:00'],
  [0.25, 'min/km', '1:06:40'],
  [1.005, 'm/s', '1.01'],
])('%d m/s in %s is %s', (speedMps, unit, shown) => {
  expect(formatSpeed(speedMps, unit)).toBe(shown);
});

test.each([
  [100, 'm', '100'],
  [100_000, 'km', '100'],
  [42_195, 'km', '42.195'],
  [30, 'mi', '0.0186'],
  [36.576, 'yd', '40'],
])('%d m in %s is %s', (distanceM, unit, shown) => {
  expect(formatDistance(distanceM, unit)).toBe(shown);
});

test.each([
  ['2,5', 'm', 2.5],
  [' 1.1 ', 'km', 1100],
  ['1,609', 'km', 1609],
  ['40', 'yd', 36.576],
  ['', 'm', null],
  ['ten', 'm', NaN],
  ['1,200.5', 'm', NaN],
  ['1,500', 'm', NaN],
  ['0,125', 'm', 0.125],
])('"%s" typed in %s is %d m', (typed, unit, distanceM) => {
  expect(parseDistance(typed, unit)).toBe(distanceM);
});

test.each([
  [999.5, '999.5 m'],
  [1500, '1,500 m'],
  [1234567.25, '1,234,567.25 m'],
  [0.00125, '0.00125 m'],
])('%d m is displayed as %s', (distanceM, expected) => {
  const {distanceWithUnit} = createFormatter(DEFAULT_SETTINGS, 20);
  expect(distanceWithUnit(distanceM)).toBe(expected);
});

test('a missing figure is blank', () => {
  const {time, gap, speedWithUnit, distanceWithUnit, hrShare} = createFormatter(
    DEFAULT_SETTINGS,
    20,
  );
  expect(
    [
      time(null),
      gap(null),
      speedWithUnit(null),
      distanceWithUnit(null),
      hrShare(170, null),
    ].join(''),
  ).toBe('');
});

test('gaps carry a sign, and heart rate a share of the maximum', () => {
  const {gap, hrShare} = createFormatter(DEFAULT_SETTINGS, 20);
  expect([gap(160), gap(-1420), hrShare(174, 200)]).toEqual([
    '+0.16',
    '−1.42',
    '87%',
  ]);
});

test('clocks and counts read as people write them', () => {
  expect([42_900, 3_661_000, -5].map(formatElapsed)).toEqual([
    '0:42',
    '1:01:01',
    '0:00',
  ]);
  expect([countOf(1, 'lap'), countOf(1200, 'pass', 'passes')]).toEqual([
    '1 lap',
    '1,200 passes',
  ]);
});

test.each([
  ['ليلى · 100 m laps', '\u200eليلى\u200e · 100 m laps'],
  ['ليلى الحسن', 'ليلى الحسن'],
  ['Mara · 100 m laps', 'Mara · 100 m laps'],
])(
  'only a line of several parts with a right-to-left name gets direction marks: %s',
  (text, expected) => {
    expect(preservePartOrder(text)).toBe(expected);
  },
);
