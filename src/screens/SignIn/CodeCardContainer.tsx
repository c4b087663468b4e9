import {StackActions, useNavigation} from '@react-navigation/native';
import {type FC, type PropsWithChildren, useEffect} from 'react';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {Routes} from '../../navigation/routes';
import {SignInCardContainer} from './SignInCardContainer';
import {WayOut} from './WayOut';

interface CodeCardContainerProps extends PropsWithChildren {
  title: string;
  /** Empty where the page's address was typed without it. */
  email: string;
  resend: () => Promise<void>;
}

export const CODE_SENT = 'We sent a new code. Use the latest e-mail.';

/** The page around a form that takes a mailed code. */
export const CodeCardContainer: FC<CodeCardContainerProps> = ({
  resend,
  ...card
}) => {
  const navigation = useNavigation();
  const {busy, run} = useAsyncAction(resend);

  useEffect(() => {
    if (!card.email) {
      navigation.dispatch(StackActions.replace(Routes.SIGN_IN));
    }
  }, [card.email, navigation]);

  return (
    <SignInCardContainer
      {...card}
      heading="Check your e-mail"
      message="Enter the code that we sent to"
      footer={
        <WayOut
          message="No e-mail? Look in your spam folder, or go back and check the address."
          label="Send a new code"
          busy={busy}
          onPress={run}
        />
      }
    />
  );
};
