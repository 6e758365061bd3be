import { SYSTEM_UI_TIMEOUT_MS } from '@cbt/core';

import { createFakeServices } from '../../../dev/fakes/create-fake-services';
import { createLockAwareServices } from '../../../src/features/lock/lock-aware-services';
import { createLockController } from '../../../src/features/lock/lock-controller';
import type { Services } from '../../../src/services/services';
import { createTestDatabaseFile } from '../../support/test-database-file';

const file = { name: 'journal.txt', mimeType: 'text/plain', content: 'Private' };

async function createUnlockedServices() {
  jest.useFakeTimers();
  const fakes = createFakeServices({ databaseFile: createTestDatabaseFile(), requestDelayMs: 1 });
  const lock = createLockController(fakes, () => true);
  await lock.authenticateUser('Unlock');
  return { fakes, lock, services: createLockAwareServices(fakes, lock) };
}

describe('system UI', () => {
  it.each<[string, (services: Services) => Promise<unknown>]>([
    ['the share sheet', ({ files }) => files.shareFile(file)],
    ['the PDF share sheet', ({ files }) => files.sharePdf('report.pdf', '')],
    ['the file picker', ({ files }) => files.pickFile()],
    ['the permission prompt', ({ reminders }) => reminders.requestPermission()],
    ['the purchase sheet', ({ subscriptionService }) => subscriptionService.purchase('', 'yearly')],
  ])('does not lock the app behind %s', async (_name, openSystemUi) => {
    const { fakes, lock, services } = await createUnlockedServices();
    fakes.files.pickFile = () => new Promise(() => undefined);
    fakes.reminders.requestPermission = () => new Promise(() => undefined);
    void openSystemUi(services);
    await jest.advanceTimersByTimeAsync(0);

    lock.handleAppStatus('background');
    lock.handleAppStatus('active');

    expect(lock.isLocked()).toBe(false);
  });

  it('locks the app after the timeout', async () => {
    const { lock, services } = await createUnlockedServices();
    await services.files.shareFile(file);
    lock.handleAppStatus('background');

    jest.advanceTimersByTime(SYSTEM_UI_TIMEOUT_MS + 1);
    lock.handleAppStatus('active');

    expect(lock.isLocked()).toBe(true);
  });

  it('suppresses only one locking', async () => {
    const { lock, services } = await createUnlockedServices();
    await services.files.shareFile(file);
    lock.handleAppStatus('background');
    lock.handleAppStatus('active');

    lock.handleAppStatus('background');

    expect(lock.isLocked()).toBe(true);
  });

  it('suppresses nothing once it has closed', async () => {
    const { lock, services } = await createUnlockedServices();
    await services.files.pickFile();

    lock.handleAppStatus('background');

    expect(lock.isLocked()).toBe(true);
  });
});

describe('a screen beneath the lock', () => {
  it('cannot be heard', async () => {
    const { fakes, lock, services } = await createUnlockedServices();
    lock.handleAppStatus('background');

    services.accessibility.announceText('A private reply');
    services.speech.speakText('A private step');

    expect(fakes.deviceLog).toMatchObject({ announcements: [], spokenTexts: [] });
  });

  it.each([
    ['failed', []],
    ['success', [file]],
  ] as const)('shares a file only after unlocking (%s)', async (result, expectedFiles) => {
    const { fakes, lock, services } = await createUnlockedServices();
    lock.handleAppStatus('background');
    void services.files.shareFile(file);
    fakes.authenticator.result = result;

    await lock.authenticateUser('Unlock');
    await jest.advanceTimersByTimeAsync(0);

    expect(fakes.files.sharedFiles).toEqual(expectedFiles);
  });
});
