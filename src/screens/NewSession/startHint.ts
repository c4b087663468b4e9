import type {LinkState} from '../../services/ports';
import {LINK_WORDS} from './linkWords';
import type {SetupForm} from './useSetup';

/** Returns the reason that Start is disabled, as text for the user, or null if it is enabled. */
export function getStartHint(
  {choices: {who, team, invited}, present}: SetupForm,
  link: LinkState,
): string | null {
  const isConnecting = LINK_WORDS[link].isBusy;
  if (link !== 'connected' && !isConnecting) {
    return 'Connect the receiver to start.';
  }
  if (who === 'team' && !team) {
    return 'Add a team to start.';
  }
  if (invited.length === 0) {
    return 'Add an athlete to start.';
  }
  if (present.length === 0) {
    return 'Tick who is here to start.';
  }
  return isConnecting ? 'Waiting for the receiver…' : null;
}
