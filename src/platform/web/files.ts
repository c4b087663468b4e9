import type {Files, PickedFile, TextFile} from '../../services/ports';
import {printReport} from './print';

// Safari reads a download's address only after the user has agreed to it.
const DOWNLOAD_LIFETIME_MS = 60_000;

async function download({name, mimeType, text}: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_LIFETIME_MS);
}

const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  read: async () => new Uint8Array(await file.arrayBuffer()),
});

async function pickCsv(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.csv,.tsv,.txt,text/csv';
  input.hidden = true;
  // Safari sends no event to an input that is outside the document.
  document.body.append(input);

  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  return file ? toPickedFile(file) : null;
}

export const files: Files = {sendText: download, sendPdf: printReport, pickCsv};
