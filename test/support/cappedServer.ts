import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import type {Settings} from '../../server/settings';

const HEAP_MB = 192;

/** A TypeScript program in a process that dies if its heap passes the cap. */
export const spawnCapped = (file: string, env = {}) =>
  spawn(
    process.execPath,
    [`--max-old-space-size=${HEAP_MB}`, '--import=tsx', file],
    {env: {...process.env, ...env}, stdio: ['ignore', 'pipe', 'inherit']},
  );

/** The real server, from its own entry point, under that cap. */
export async function startCappedServer(settings: Settings) {
  const child = spawnCapped('server/main.ts', settings);
  const exited = once(child, 'exit');
  const [line] = await once(createInterface(child.stdout), 'line');
  return {
    url: /http:[^"]+/.exec(line)![0],
    stop: () => child.kill('SIGKILL') && exited,
  };
}
