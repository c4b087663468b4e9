import type {WatchLink} from '../../services/ports';

/** A Wear OS watch takes messages from Android only: see watchLink.android.ts. */
export const createWatchLink = (): WatchLink | undefined => undefined;
