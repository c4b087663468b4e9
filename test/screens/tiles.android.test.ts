import fc from 'fast-check';
import {chooseTiles} from '../../src/screens/FullScreen/chooseTiles';
import {digitSize, tileSize} from '../../src/screens/FullScreen/tileSize';

/** Each letter is an athlete. */
const tiles = (
  shown: string,
  {count = 4, roster = 'ABCDEF', pinned = '', latest = ''} = {},
) =>
  chooseTiles([...shown], {
    count,
    rosterIds: [...roster],
    pinnedIds: [...pinned],
    latestFinisherIds: [...latest],
  }).join('');

test.each([
  ['the first of the roster show until somebody finishes', '', {}, 'ABCD'],
  ['a small squad has no empty tile', '', {roster: 'AB'}, 'AB'],
  ['a finisher who has a tile keeps it', 'ABCD', {latest: 'C'}, 'ABCD'],
  [
    'a finisher takes the tile of one without a time',
    'ABCD',
    {latest: 'FD'},
    'ABFD',
  ],
  [
    'a finisher takes the tile with the oldest time',
    'ABCD',
    {latest: 'EDCAB'},
    'AECD',
  ],
  [
    'a pinned athlete stays, whoever finishes',
    'ABCD',
    {pinned: 'A', latest: 'FEDCB'},
    'AEFD',
  ],
  ['a pin on one who has left takes no tile', 'ABCD', {pinned: 'Z'}, 'ABCD'],
  [
    'fewer tiles keep the latest finishers',
    'ABCD',
    {count: 2, latest: 'DB'},
    'BD',
  ],
  [
    'more tiles come after those that show',
    'FB',
    {count: 3, latest: 'FB'},
    'FBA',
  ],
])('%s', (_, shown, wishes, expected) => {
  expect(tiles(shown, wishes)).toBe(expected);
});

test('a finish shows at once, and changes one tile at most', () => {
  const finishes = fc.array(fc.constantFrom(...'ABCDEF'), {maxLength: 30});
  fc.assert(
    fc.property(finishes, fc.integer({min: 1, max: 4}), (finishers, count) => {
      let latest = '';
      let shown = tiles('', {count});
      for (const finisher of finishers) {
        latest = finisher + latest.replace(finisher, '');
        const before = shown;
        shown = tiles(before, {count, latest});
        expect([...shown].filter((id, place) => id !== before[place])).toEqual(
          before.includes(finisher) ? [] : [finisher],
        );
      }
    }),
    {seed: 4},
  );
});

test('four tiles stack on an upright phone, and pair up on one that lies', () => {
  expect(tileSize({width: 374, height: 760}, 4, '0.00')).toEqual({
    width: 374,
    height: 184,
  });
  expect(tileSize({width: 828, height: 320}, 4, '0.00')).toEqual({
    width: 410,
    height: 156,
  });
});

test('digits fill the tile, and shrink for a time over an hour', () => {
  const tile = {width: 374, height: 184};
  expect(digitSize(tile, '7.04')).toBe(160);
  expect(digitSize(tile, '1:04:39.20')).toBe(68);
});
