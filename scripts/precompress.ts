// Compresses the built web app once, at the highest level, so that the server never has to.
import {readdir, readFile, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';

const COMPRESSIBLE = /\.(css|html|js|json|svg|ttf|webmanifest)$/;

async function compress(path: string): Promise<void> {
  const bytes = await readFile(path);
  await writeFile(`${path}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(
    `${path}.gz`,
    await promisify(gzip)(bytes, {level: constants.Z_BEST_COMPRESSION}),
  );
}

async function compressAll(root: string): Promise<void> {
  const names = await readdir(root, {recursive: true});
  await Promise.all(
    names
      .filter(name => COMPRESSIBLE.test(name))
      .map(name => compress(join(root, name))),
  );
}

void compressAll('dist/web');
