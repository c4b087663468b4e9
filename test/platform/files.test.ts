import {documentPicker, fileSystem, shareSheet} from '../support/libraries';
import {browser} from '../support/libraries/browser';
import {files as phoneFiles} from '../../src/platform/native/files';
import {files as webFiles} from '../../src/platform/web/files';
import {settled} from '../support/settled';

const csv = {
  name: '4x100 #2 à 90%.csv',
  mimeType: 'text/csv',
  text: '\uFEFFZoé;12,34\r\n',
};

jest.useFakeTimers({advanceTimers: true});

describe.each([
  {
    on: 'a phone',
    files: phoneFiles,
    picker: documentPicker,
    received: async () => shareSheet.sent,
  },
  {
    on: 'the web',
    files: webFiles,
    picker: browser,
    received: () =>
      Promise.all(
        browser.downloads.map(async ({name, blob}) => ({
          name,
          mimeType: blob.type,
          text: Buffer.from(await blob.arrayBuffer()).toString(),
        })),
      ),
  },
])('files on $on', ({files, picker, received}) => {
  test('a file arrives under its own name, with its byte order mark', async () => {
    await files.sendText(csv);
    expect(await received()).toEqual([csv]);
  });

  test('a second export of the same name holds the new text', async () => {
    await files.sendText(csv);
    await files.sendText({...csv, text: 'new'});
    expect(await received()).toEqual([csv, {...csv, text: 'new'}]);
  });

  test('a picked file gives its bytes unchanged, whatever their encoding', async () => {
    const bytes = Buffer.from('Zoé', 'latin1');
    picker.userPicks = {name: 'équipe A.csv', bytes};

    const picked = await files.pickCsv();
    expect(picked).toMatchObject({name: 'équipe A.csv', sizeBytes: 3});
    expect([...(await picked!.read())]).toEqual([0x5a, 0x6f, 0xe9]);
  });

  test('closing the picker is no error', async () => {
    expect(await files.pickCsv()).toBeNull();
  });
});

describe('the share sheet', () => {
  test('closing it is no error', async () => {
    shareSheet.userCancels = true;
    await expect(phoneFiles.sendText(csv)).resolves.toBeUndefined();
  });

  test('gets a type that other apps match on', async () => {
    await phoneFiles.sendText({...csv, mimeType: 'text/csv;charset=utf-8'});
    expect(shareSheet.sent).toEqual([csv]);
  });
});

describe('a report', () => {
  test('is an A4 PDF under its own name, also when two are asked for at once', async () => {
    await Promise.all([
      phoneFiles.sendPdf({baseName: '5k', html: 'first'}),
      phoneFiles.sendPdf({baseName: 'Relay #2', html: 'second'}),
    ]);
    expect(shareSheet.sent).toEqual([
      {name: '5k.pdf', mimeType: 'application/pdf', text: '595x842 first'},
      {
        name: 'Relay #2.pdf',
        mimeType: 'application/pdf',
        text: '595x842 second',
      },
    ]);
  });

  test('replaces its earlier PDF on the phone', async () => {
    await phoneFiles.sendPdf({baseName: 'Laps', html: 'old'});
    await phoneFiles.sendPdf({baseName: 'Laps', html: 'new'});
    expect([...fileSystem.files.values()].map(String)).toEqual(['595x842 new']);
  });

  test('prints alone in a browser, under its own name and without scripts', async () => {
    await webFiles.sendPdf({baseName: 'Laps', html: '<h1>Laps</h1>'});
    await settled();
    expect(browser.printed).toEqual([
      {
        title: 'Laps',
        html: '<h1>Laps</h1>',
        sandbox: 'allow-same-origin allow-modals',
      },
    ]);
    expect(document.title).toBe('Lapbeam');
  });
});
