import type {
  AuthenticationResult,
  Authenticator,
  BiometricAvailability,
} from '../../src/services/device';

export interface FakeAuthenticator extends Authenticator {
  availability: BiometricAvailability;
  result: AuthenticationResult;
  promptCount: number;
}

export function createFakeAuthenticator(): FakeAuthenticator {
  const authenticator: FakeAuthenticator = {
    availability: 'available',
    result: 'success',
    promptCount: 0,
    getAvailability: () => Promise.resolve(authenticator.availability),
    authenticateUser() {
      authenticator.promptCount += 1;
      return Promise.resolve(authenticator.result);
    },
  };
  return authenticator;
}
