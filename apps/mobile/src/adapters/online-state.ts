import {
  addNetworkStateListener,
  getNetworkStateAsync,
  NetworkStateType,
  type NetworkState,
} from 'expo-network';

import { createObservable, type Observable } from '../services/observable';

const OFFLINE_POLL_INTERVAL_MS = 3000;

/** True unless the system reports no network at all. A wrong "offline" would disable Send. */
export function observeOnlineState(): Observable<boolean> {
  const isOnline = createObservable(true);
  let updateCount = 0;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function applyState({ type }: NetworkState): void {
    updateCount += 1;
    // `isConnected` is not read, because Android sets it to false for an unknown type of network.
    isOnline.setValue(type !== NetworkStateType.NONE);
    clearTimeout(pollTimer);
    // Android hides the network from a restricted background app, and no event ends that.
    if (!isOnline.getValue()) pollTimer = setTimeout(queryState, OFFLINE_POLL_INTERVAL_MS);
  }

  function queryState(): void {
    const updateCountAtQuery = updateCount;
    void getNetworkStateAsync()
      .catch(() => ({ type: NetworkStateType.UNKNOWN }))
      .then((state) => {
        if (updateCount === updateCountAtQuery) applyState(state);
      });
  }

  addNetworkStateListener(applyState);
  queryState();
  return isOnline;
}
