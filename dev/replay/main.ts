import {readFileSync} from 'node:fs';
import {resolve} from 'node:path';
import {parseArgs} from 'node:util';
import {replay} from './replay';
import {readJsonSession} from './session';
import {toTable} from './table';

try {
  const {
    values,
    positionals: [file],
  } = parseArgs({options: {json: {type: 'boolean'}}, allowPositionals: true});
  if (!file) {
    throw new Error('Usage: npm run replay -- FILE [--json]');
  }
  // npm runs a script in the project's root, wherever it was called from.
  const session = readJsonSession(
    readFileSync(resolve(process.env.INIT_CWD ?? '', file)),
  );
  const athletes = replay(session);
  console.log(
    values.json
      ? JSON.stringify({athletes})
      : toTable(athletes, session.resolutionMs),
  );
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
