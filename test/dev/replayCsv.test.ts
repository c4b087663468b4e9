import {readCsvSession} from '../../dev/replay/csvSession';
import {replay} from '../../dev/replay/replay';
import {picked, sample} from '../services/import/importing';

const replayed = async (file: string) =>
  replay(await readCsvSession(picked(file)));

test('replay shows what an import reads, and its wrong rows', async () => {
  expect(await replayed(sample('myfreelap.csv'))).toMatchObject([
    {
      name: 'Zoé Marlin',
      rank: 2,
      gapMs: 460,
      laps: [{lapMs: 8210}, {lapMs: 8130}],
    },
    {name: 'Björn Halvik', rank: 1, bestMs: 7670},
  ]);
  expect(await replayed('Name,Chip\nAda,a1')).toMatchObject([
    {name: 'Ada', chipId: 'A1', rank: null, laps: []},
  ]);
  await expect(replayed('Name,Chip\n,A1')).rejects.toThrow(
    'Line 2: The row with “A1” has no name',
  );
});
