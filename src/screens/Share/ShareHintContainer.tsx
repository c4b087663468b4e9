import type {FC} from 'react';
import {StyleSheet} from 'react-native';
import {Text} from '../../components';
import {useAppSelector} from '../../core';
import {selectReach} from '../Account/account.slice';

const REASONS = {
  guest: 'To share, sign in under Settings.',
  expired: 'To share, sign in again under Settings.',
  offline: 'You are offline. Connect to share.',
};

/** Says why Share is disabled, on a line of its own in the wrapping row that holds the button. */
export const ShareHintContainer: FC = () => {
  const reach = useAppSelector(selectReach);
  return (
    reach !== 'open' && (
      <Text
        variant="caption"
        color="quiet"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.line}>
        {REASONS[reach]}
      </Text>
    )
  );
};

const styles = StyleSheet.create({
  line: {width: '100%'},
});
