import type {FC} from 'react';
import {useErrand} from '../../hooks/useErrand';
import {WayOut} from './WayOut';

interface ResendContainerProps {
  resend: () => Promise<void>;
}

export const CODE_SENT = 'We sent a new code. Use the latest e-mail.';

export const ResendContainer: FC<ResendContainerProps> = ({resend}) => {
  const {busy, run} = useErrand(resend);
  return (
    <WayOut
      message="No e-mail? Look in your spam folder, or go back and check the address."
      label="Send a new code"
      busy={busy}
      onPress={run}
    />
  );
};
