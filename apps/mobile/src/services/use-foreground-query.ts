import { useEffect, useState } from 'react';

import { useAppStatus } from './use-device-state';

/**
 * Reads a value that the user can change in the system settings, and again on each return to the
 * app. `readValue` must keep its identity between renders. A failed read keeps the previous value.
 */
export function useForegroundQuery<Value>(
  readValue: () => Promise<Value>,
): [Value | undefined, (value: Value) => void] {
  const isAppActive = useAppStatus() === 'active';
  const [value, setValue] = useState<Value>();
  useEffect(() => {
    if (isAppActive) readValue().then(setValue, () => undefined);
  }, [readValue, isAppActive]);
  return [value, setValue];
}
