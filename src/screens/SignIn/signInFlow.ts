import {createContext, useContext} from 'react';
import type {SignUpBody} from '../../../domain/api';
import type {AskAboutGuestData} from '../../services/account';

/** What the screens on the way into an account share. */
export interface SignInFlow {
  /** What was typed on the screen before. Route parameters would show it in the address bar. */
  typed: Partial<SignUpBody>;
  setTyped: (typed: Partial<SignUpBody>) => void;
  ask: AskAboutGuestData;
}

export const SignInFlowContext = createContext<SignInFlow | null>(null);

export function useSignInFlow(): SignInFlow {
  const flow = useContext(SignInFlowContext);
  if (!flow) {
    throw new Error('useSignInFlow needs a SignInFlowContainer above it');
  }
  return flow;
}
