import {type FC, useEffect, useState} from 'react';
import {View} from 'react-native';
import {Status} from '../../components';
import {useAppSelector} from '../../core';
import {whyNoTime} from '../../services/recorder';

/** In a squad the next pass comes at once, so a reason outlasts it for long enough to be read. */
const READING_MS = 6000;

/** One line that is always there, so that a pass without a time moves no row. */
export const LatestPassContainer: FC = () => {
  const ignored = useAppSelector(({live}) => live?.ignoredPass ?? null);
  const hasBegun = useAppSelector(({live}) => Boolean(live?.detectionCount));
  const [shown, setShown] = useState(ignored);
  if (ignored && ignored !== shown) {
    setShown(ignored);
  }
  useEffect(() => {
    if (shown && !ignored) {
      const timer = setTimeout(() => setShown(null), READING_MS);
      return () => clearTimeout(timer);
    }
  }, [shown, ignored]);

  return (
    <View aria-live="polite">
      {shown ? (
        <Status
          icon="alert-circle-outline"
          color="text"
          label={whyNoTime(shown)}
        />
      ) : (
        <Status
          icon="information-outline"
          label={
            hasBegun
              ? 'Tap a row to see more, or to correct it.'
              : 'Timing begins when the first chip passes.'
          }
        />
      )}
    </View>
  );
};
