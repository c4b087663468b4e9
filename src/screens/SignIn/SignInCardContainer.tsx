import {useIsFocused} from '@react-navigation/native';
import {type FC, useEffect} from 'react';
import {Button} from '../../components';
import {useAppSelector} from '../../core';
import {useOpenTab} from '../../hooks/useOpenTab';
import {Routes} from '../../navigation/routes';
import {selectAccount} from '../Account/account.slice';
import {STOP_FIRST} from '../Account/words';
import {selectSessionPhase} from '../Live/live.slice';
import {SignInCard, type SignInCardProps} from './SignInCard';
import {useLeaveSignIn} from './useLeaveSignIn';

/** Leads on to the tabs once the user is signed in, and holds its form back while a session runs. */
export const SignInCardContainer: FC<SignInCardProps> = card => {
  const leave = useLeaveSignIn();
  const openTab = useOpenTab();
  const isFocused = useIsFocused();
  const {status} = useAppSelector(selectAccount);
  const phase = useAppSelector(selectSessionPhase);

  useEffect(() => {
    if (isFocused && status === 'signedIn') {
      leave();
    }
  }, [isFocused, status, leave]);

  return phase === 'running' ? (
    <SignInCard
      title={card.title}
      heading="A session is running"
      message={STOP_FIRST}>
      <Button
        label="Go to the session"
        onPress={() => openTab({screen: Routes.SESSION_TAB})}
      />
    </SignInCard>
  ) : (
    <SignInCard {...card} />
  );
};
