import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import type { Authenticator } from '../services/device';

export function createAuthenticator(): Authenticator {
  return {
    async getAvailability() {
      if (!(await hasHardwareAsync())) return 'no-hardware';
      return (await isEnrolledAsync()) ? 'available' : 'not-enrolled';
    },
    async authenticateUser(promptText) {
      // The prompt's own errors, such as not_enrolled, do not prove that there is no passcode.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'no-credentials';
      try {
        const options = { promptMessage: promptText, disableDeviceFallback: false };
        return (await authenticateAsync(options)).success ? 'success' : 'failed';
      } catch {
        // Android rejects when it has no activity in which to show the prompt.
        return 'failed';
      }
    },
  };
}
