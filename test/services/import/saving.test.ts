import {DEFAULT_SETTINGS} from '../../../domain/model';
import {createDisk} from '../../../src/services/disk';
import {exportCsv} from '../../../src/services/export';
import {previewImport} from '../../../src/services/import';
import {createDeviceStore} from '../../../src/services/storage';
import {createTestPlatform} from '../../support/createTestPlatform';
import {picked, readImport, sample} from './importing';

test('an imported workout is stored, exported and deleted like any other, and can then come again', async () => {
  const platform = createTestPlatform();
  const store = createDeviceStore(createDisk(platform), platform.clock);
  const loaded = new Promise<void>(resolve =>
    store.records.subscribe(records => records.loaded === 'all' && resolve()),
  );
  await Promise.all([store.open(null), loaded]);
  const file = await readImport(picked(sample('myfreelap.csv')));
  const edits = () => previewImport(file, store.records.get())!.edits;

  await store.save(edits()!);
  expect(edits()).toBeNull();

  await store.remove('workout', store.records.get().workout[0].id);
  await store.save(edits()!);
  const [workout] = store.records.get().workout;
  const detections = await store.loadDetections(workout.id);
  await exportCsv(platform.files, {
    workout,
    detections,
    units: DEFAULT_SETTINGS,
    decimalMark: '.',
  });
  expect(
    platform.files.sentTexts[0].text.trim().split('\r\n').slice(1),
  ).toEqual([
    'Björn Halvik,1,7.67,7.67,,60,7.82,',
    'Zoé Marlin,1,8.21,8.21,,60,7.31,',
    'Zoé Marlin,2,8.13,8.13,,60,7.38,',
  ]);
});
