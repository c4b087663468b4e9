import {readFile, stat} from 'node:fs/promises';
import {basename, resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {readCsvSession} from './csvSession';
import {replay} from './replay';
import type {RecordedSession} from './session';
import {readJsonSession} from './session';
import {toTable} from './table';

async function readSession(
  path: string,
  codePage?: string,
): Promise<RecordedSession> {
  const read = (): Promise<Uint8Array> => readFile(path);
  return /\.json$/i.test(path)
    ? readJsonSession(await read())
    : readCsvSession(
        {
          name: basename(path),
          sizeBytes: (await stat(path)).size,
          read,
        },
        codePage,
      );
}

async function main(): Promise<void> {
  const {
    values,
    positionals: [file],
  } = parseArgs({
    options: {json: {type: 'boolean'}, encoding: {type: 'string'}},
    allowPositionals: true,
  });
  if (!file) {
    throw new Error(
      'Usage: npm run replay -- FILE.json|FILE.csv [--json] [--encoding CODE_PAGE]',
    );
  }
  // npm runs a script in the project's root, wherever it was called from.
  const session = await readSession(
    resolve(process.env.INIT_CWD ?? '', file),
    values.encoding,
  );
  const athletes = replay(session);
  console.log(
    values.json
      ? JSON.stringify({athletes})
      : [
          toTable(athletes, session.resolutionMs),
          ...(session.notes ?? []),
        ].join('\n'),
  );
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
