import {CachesDirectoryPath, writeFile} from './fs';

let converting = false;
let serial = 4815162342;

/** The "PDF" is its paper size, US Letter unless told, and then its HTML. */
export async function generatePDF({
  html = '',
  fileName = 'PDF_',
  width = 612,
  height = 792,
}) {
  if (converting) {
    throw new Error('Another PDF conversion is currently in progress');
  }
  // Android names the file with File.createTempFile.
  if (fileName.length < 3) {
    throw new Error('Prefix string too short');
  }
  const filePath = `${CachesDirectoryPath}/${fileName}${serial++}.pdf`;
  converting = true;
  await writeFile(filePath, `${width}x${height} ${html}`);
  converting = false;
  return {filePath};
}
