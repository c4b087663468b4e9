import {setImmediate} from 'node:timers/promises';

/** Resolves once every promise that waits for no timer has, under fake timers too. */
export const settled = () => setImmediate();
