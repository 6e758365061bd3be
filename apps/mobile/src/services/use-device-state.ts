import { useSyncExternalStore } from 'react';

import type { AppStatus } from './device';
import type { Observable } from './observable';
import { useServices } from './services';

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}

export function useIsOnline(): boolean {
  return useObservable(useServices().isOnline);
}

export function useAppStatus(): AppStatus {
  return useObservable(useServices().appStatus);
}

export function useReduceMotion(): boolean {
  return useObservable(useServices().accessibility.reduceMotion);
}
