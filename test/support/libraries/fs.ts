import {perTest} from './perTest';

export const fileSystem = perTest(() => ({files: new Map<string, Buffer>()}));

export const CachesDirectoryPath = '/phone/cache';

// The library strips the scheme, and decodes nothing.
const toPath = (address: string) => address.replace(/^file:\/\//, '');

export function bytesAt(path: string) {
  const bytes = fileSystem.files.get(path);
  if (!bytes) {
    throw new Error(`ENOENT: no such file or directory, open '${path}'`);
  }
  return bytes;
}

export const exists = async (path: string) =>
  fileSystem.files.has(toPath(path));

export const readFile = async (
  path: string,
  encoding: BufferEncoding = 'utf8',
) => bytesAt(toPath(path)).toString(encoding);

export async function writeFile(
  path: string,
  content: string,
  encoding: BufferEncoding = 'utf8',
) {
  fileSystem.files.set(toPath(path), Buffer.from(content, encoding));
}

export async function unlink(path: string) {
  bytesAt(toPath(path));
  fileSystem.files.delete(toPath(path));
}

/** As on iOS, which moves nothing over an existing file. */
export async function moveFile(from: string, to: string) {
  if (await exists(to)) {
    throw new Error('An item with the same name already exists.');
  }
  fileSystem.files.set(toPath(to), bytesAt(toPath(from)));
  await unlink(from);
}
