import {
  CachesDirectoryPath,
  exists,
  moveFile,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import {Buffer} from 'buffer';
import Share from 'react-native-share';
import type {Files} from '../../services/ports';
import {renderPdf} from './pdf';

// Mail and Windows often label a CSV file as plain text or as an Excel sheet.
const CSV_TYPES = [types.csv, types.plainText, types.xls].flat();

async function share(
  name: string,
  mimeType: string,
  write: (path: string) => Promise<void>,
): Promise<void> {
  // On Android, the cache is the one private folder that the library lets other apps read from.
  const path = `${CachesDirectoryPath}/${name}`;
  if (await exists(path)) {
    await unlink(path);
  }
  await write(path);
  await Share.open({
    url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    type: mimeType,
    failOnCancel: false,
  });
}

async function readBytes(uri: string): Promise<Uint8Array> {
  // iOS gives a file URL, which the file library does not decode. Android gives a content URI.
  const path = uri.startsWith('file:') ? decodeURIComponent(uri) : uri;
  return Buffer.from(await readFile(path, 'base64'), 'base64');
}

export const files: Files = {
  // Android offers no app for a type with parameters, such as a charset.
  sendText: ({name, mimeType, text}) =>
    share(name, mimeType.replace(/;.*/, ''), path =>
      writeFile(path, text, 'utf8'),
    ),

  async sendPdf({baseName, html}) {
    const rendered = await renderPdf(html);
    await share(`${baseName}.pdf`, 'application/pdf', path =>
      moveFile(rendered, path),
    );
  },

  async pickCsv() {
    try {
      const [{name, size, uri}] = await pick({type: CSV_TYPES});
      return {
        name: name ?? 'The file',
        sizeBytes: size ?? 0,
        read: () => readBytes(uri),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
