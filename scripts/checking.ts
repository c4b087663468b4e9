import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, realpathSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join, relative, resolve, sep} from 'node:path';

/** Gives a program's output, and throws with it if the program fails. */
export const run = (program: string, args: string[]): string =>
  execFileSync(program, args, {
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

export const runNode = (...args: string[]): string =>
  run(process.execPath, args);

/** Runs `check` with a folder for its output, which is then removed. */
export function withScratchFolder(check: (folder: string) => void): void {
  const folder = mkdtempSync(join(realpathSync(tmpdir()), 'lapbeam-'));
  try {
    check(folder);
  } finally {
    rmSync(folder, {recursive: true});
  }
}

/** The files that went into a bundle, as paths from the project's root. */
export function sourcesOf(sourceMap: string): string[] {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  return sources.map(source =>
    relative('.', resolve(dirname(sourceMap), source)).replaceAll(sep, '/'),
  );
}

export function expectNone(problem: string, found: string[]): void {
  if (found.length > 0) {
    throw new Error([`${problem}:`, ...found].join('\n  '));
  }
}

export function expectNoStandIns(entry: string, sources: string[]): void {
  // Paths that were misread would match nothing, and so pass.
  if (!sources.includes(entry)) {
    throw new Error(`The source map of ${entry} does not name that file.`);
  }
  expectNone(
    `The bundle of ${entry} holds files that must not ship`,
    sources.filter(source => /^(dev|test)\//.test(source)),
  );
  console.log(`${entry}: ${sources.length} files, none of dev/ or test/`);
}
