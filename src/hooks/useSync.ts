import {
  focusManager,
  onlineManager,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useCallback, useEffect} from 'react';
import {useAppSelector, useServices} from '../core';
import {selectAccount} from '../screens/Account/account.slice';
import {selectSessionPhase} from '../screens/Live/live.slice';
import {followFocus} from './followFocus';

const SERVER = 'server';
const POLL_MS = 20_000;
const FIRST_RETRY_MS = 2_000;
const LONGEST_RETRY_MS = 60_000;

/** Starts a call at once, also in the middle of a backoff. It rejects nothing. */
type Start = () => Promise<unknown>;

interface ServerCalls {
  syncNow: Start;
  refreshInbox: Start;
}

/** The services hold the results, so the query only decides when the call runs. */
function useCall(
  name: string,
  call: () => Promise<void>,
  polls: boolean,
): Start {
  const {refetch} = useQuery({
    queryKey: [SERVER, name],
    queryFn: () => call().then(() => null),
    // Without data, a refetch would join a call that began before the change that prompts it.
    initialData: null,
    enabled: polls,
    refetchInterval: POLL_MS,
    retry: true,
    retryDelay: failures =>
      Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS),
    // These two would wait out a backoff.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: Infinity,
    notifyOnChangeProps: [],
  });
  return useCallback(() => refetch(), [refetch]);
}

export function useServerCalls({polls = false} = {}): ServerCalls {
  const {sync, inbox} = useServices();
  return {
    syncNow: useCall('sync', sync.run, polls),
    refreshInbox: useCall('inbox', inbox.refresh, polls),
  };
}

/**
 * Keeps the device in step with its account. Mount it once. While a session runs, only the user
 * starts a sync, so that nothing competes with the times coming in.
 */
export function useAutoSync(): void {
  const {platform, store, sync, inbox} = useServices();
  const {online} = platform.network;
  const queryClient = useQueryClient();
  const {status} = useAppSelector(selectAccount);
  const sessionPhase = useAppSelector(selectSessionPhase);
  const polls = status === 'signedIn' && sessionPhase === 'none';

  useEffect(() => {
    focusManager.setEventListener(followFocus);
    onlineManager.setEventListener(setOnline => {
      setOnline(online.get());
      return online.subscribe(setOnline);
    });
  }, [online]);

  const {syncNow, refreshInbox} = useServerCalls({polls});

  useEffect(() => inbox.onAccepted(syncNow), [inbox, syncNow]);

  useEffect(() => {
    if (sessionPhase === 'running') {
      sync.cancel();
    }
  }, [sessionPhase, sync]);

  useEffect(() => {
    if (!polls) {
      return;
    }
    const onReturn = (isBack: boolean): void => {
      if (isBack) {
        void syncNow();
        void refreshInbox();
      }
    };
    const subscriptions = [
      store.onEdited(syncNow),
      focusManager.subscribe(onReturn),
      onlineManager.subscribe(onReturn),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      void queryClient.cancelQueries({queryKey: [SERVER]});
    };
  }, [polls, store, queryClient, syncNow, refreshInbox]);
}
