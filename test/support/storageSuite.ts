import type {Platform} from '../../src/services/ports';

/** What every storage adapter must do. */
export function testStorage(openStorage: Platform['openStorage']) {
  test('what was written is there at the next launch, and the rest is null', async () => {
    await openStorage('kept').setMany({a: 'Zoé', b: ''});
    expect(await openStorage('kept').getMany(['a', 'b', 'c'])).toEqual({
      a: 'Zoé',
      b: '',
      c: null,
    });
  });

  test('a removed key is gone', async () => {
    const storage = openStorage('removed');
    await storage.setMany({a: '1', b: '2'});
    await storage.removeMany(['a', 'never written']);
    expect(await storage.getAllKeys()).toEqual(['b']);
  });

  test("one account's store shows nothing of another's", async () => {
    await openStorage('mara').setMany({a: '1'});
    expect(await openStorage('ruben').getAllKeys()).toEqual([]);
  });
}
