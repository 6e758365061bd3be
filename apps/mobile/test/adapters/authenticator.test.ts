import {
  authenticateAsync,
  getEnrolledLevelAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';

import { createAuthenticator } from '../../src/adapters/authenticator';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const authenticator = createAuthenticator();

beforeEach(() => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
});

describe('authenticator', () => {
  it.each([
    ['available', true, true],
    ['not-enrolled', true, false],
    ['no-hardware', false, false],
  ])('reports biometrics as %s', async (expectedAvailability, hasHardware, isEnrolled) => {
    hasHardwareAsync.mockResolvedValue(hasHardware);
    isEnrolledAsync.mockResolvedValue(isEnrolled);

    expect(await authenticator.getAvailability()).toBe(expectedAvailability);
  });

  it('accepts the passcode after every fingerprint is removed', async () => {
    authenticateAsync.mockImplementation(async ({ disableDeviceFallback }) => ({
      success: !disableDeviceFallback,
    }));

    expect(await authenticator.authenticateUser('Unlock')).toBe('success');
  });

  it.each(['user_cancel', 'lockout', 'not_enrolled'])('fails on the error %s', async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await authenticator.authenticateUser('Unlock')).toBe('failed');
  });

  it('fails when the prompt cannot be shown', async () => {
    authenticateAsync.mockRejectedValue(new Error('The activity is missing'));

    expect(await authenticator.authenticateUser('Unlock')).toBe('failed');
  });

  it('reports a phone with neither biometrics nor a passcode', async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);

    expect(await authenticator.authenticateUser('Unlock')).toBe('no-credentials');
  });
});
