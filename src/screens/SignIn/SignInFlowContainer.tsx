import {type FC, type PropsWithChildren, useMemo, useState} from 'react';
import {type GuestData, GuestDataDialog} from './GuestDataDialog';
import {type SignInFlow, SignInFlowContext} from './signInFlow';

interface Question extends GuestData {
  resolve: (move: boolean) => void;
}

/** Above the screens, since a sign-in waits for its answer even after the user has gone back. */
export const SignInFlowContainer: FC<PropsWithChildren> = ({children}) => {
  const [typed, setTyped] = useState<SignInFlow['typed']>({});
  const [question, setQuestion] = useState<Question>();
  const flow = useMemo(
    (): SignInFlow => ({
      typed,
      setTyped,
      ask: (recordCount, {email}) =>
        new Promise(resolve => setQuestion({recordCount, email, resolve})),
    }),
    [typed],
  );

  const answer = (move: boolean): void => {
    question?.resolve(move);
    setQuestion(undefined);
  };

  return (
    <SignInFlowContext value={flow}>
      {children}
      <GuestDataDialog data={question} onAnswer={answer} />
    </SignInFlowContext>
  );
};
