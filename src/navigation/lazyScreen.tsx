import {type FC, useEffect, useState} from 'react';
import {Card, Screen, Skeleton} from '../components';

/**
 * A screen whose code loads when it is first opened. React's own `lazy` would hold the skeleton
 * for 300 ms, however soon the code came, and would never try again after a failure.
 */
export function lazyScreen<Props extends object>(
  load: () => Promise<FC<Props>>,
): FC<Props> {
  let loaded: FC<Props> | undefined;

  return function LazyScreen(props) {
    const [{Loaded, error}, setOutcome] = useState<{
      Loaded?: FC<Props>;
      error?: unknown;
    }>({Loaded: loaded});

    useEffect(() => {
      if (!Loaded) {
        load().then(
          screen => {
            loaded = screen;
            setOutcome({Loaded: screen});
          },
          reason => setOutcome({error: reason}),
        );
      }
    }, [Loaded]);

    if (error) {
      throw error;
    }
    return Loaded ? (
      <Loaded {...props} />
    ) : (
      <Screen title="">
        <Card>
          <Skeleton heading />
        </Card>
      </Screen>
    );
  };
}
