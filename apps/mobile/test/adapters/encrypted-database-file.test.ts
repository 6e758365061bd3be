import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';

import { createEncryptedDatabaseFile } from '../../src/adapters/encrypted-database-file';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('./support/node-aes'));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

function listStoredFiles(directory = Paths.document) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listStoredFiles(entry) : entry));
}

/** Mocks the keychain and SQLite over expo-file-system's in-memory files. */
function createDevice({ cipherVersionRows = [{ cipher_version: '4.7.0' }] } = {}) {
  for (const entry of Paths.document.list()) entry.delete();
  const keychain = new Map();
  SecureStore.getItemAsync.mockImplementation(async (name) => keychain.get(name) ?? null);
  SecureStore.setItemAsync.mockImplementation(async (name, key) => keychain.set(name, key));
  SecureStore.deleteItemAsync.mockImplementation(async (name) => keychain.delete(name));

  const databases = [];
  openDatabaseAsync.mockImplementation(async (name, _options, directoryUri) => {
    for (const fileName of [name, `${name}-wal`])
      new File(directoryUri, fileName).create({ intermediates: true, overwrite: true });
    const statements = [];
    databases.push({
      directoryUri,
      statements,
      execAsync: async (sql) => statements.push(sql),
      async getAllAsync(sql) {
        statements.push(sql);
        return cipherVersionRows;
      },
      closeAsync: jest.fn(),
    });
    return databases.at(-1);
  });
  return { keychain, databases, databaseFile: createEncryptedDatabaseFile() };
}

async function createDeviceWithArchive() {
  const device = createDevice();
  await device.databaseFile.open();
  await device.databaseFile.archive();
  await device.databaseFile.open();
  return device;
}

/** On iOS a reinstall removes the app's files and leaves its keychain items. */
function reinstallApp() {
  for (const entry of Paths.document.list()) entry.delete();
}

describe('open', () => {
  it('applies a stored 256-bit raw key before any other statement', async () => {
    const { databaseFile, databases, keychain } = createDevice();

    await databaseFile.open();

    const [key] = keychain.values();
    expect(key).toMatch(/^[0-9a-f]{64}$/);
    expect(databases[0].statements[0]).toBe(`PRAGMA key = "x'${key}'"`);
  });

  it('keeps the key out of system backups', async () => {
    await createDevice().databaseFile.open();

    const [, , options] = SecureStore.setItemAsync.mock.lastCall;
    expect(options).toEqual({ keychainAccessible: 'this-device-only' });
  });

  it('uses the same file and key at the next start', async () => {
    const { databaseFile, databases } = createDevice();
    await databaseFile.open();

    await createEncryptedDatabaseFile().open();

    const { directoryUri, statements } = databases[0];
    expect(databases[1]).toMatchObject({ directoryUri, statements });
  });

  it('closes the connection and rejects without SQLCipher', async () => {
    const { databaseFile, databases } = createDevice({ cipherVersionRows: [] });

    await expect(databaseFile.open()).rejects.toThrow('without SQLCipher');

    expect(databases[0].closeAsync).toHaveBeenCalled();
  });

  it('never creates a key for an existing file', async () => {
    const { databaseFile, keychain } = createDevice();
    await databaseFile.open();
    keychain.clear();

    await expect(databaseFile.open()).rejects.toThrow('its key is missing');

    expect(keychain.size).toBe(0);
  });

  it('keeps the key when the keychain fails to read it once', async () => {
    const { databaseFile, databases } = createDevice();
    await databaseFile.open();
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
    await expect(databaseFile.open()).rejects.toThrow('locked');

    await databaseFile.open();

    expect(databases[1].statements).toEqual(databases[0].statements);
  });

  it('creates no file when the key cannot be stored', async () => {
    const { databaseFile } = createDevice();
    SecureStore.setItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));

    await expect(databaseFile.open()).rejects.toThrow('locked');

    expect(listStoredFiles()).toEqual([]);
  });

  it('starts a new file when a key has outlived a reinstall', async () => {
    const { databaseFile } = await createDeviceWithArchive();
    reinstallApp();

    await databaseFile.open();

    expect(listStoredFiles().map(({ name }) => name)).toEqual(['journal.db', 'journal.db-wal']);
  });
});

describe('archive', () => {
  it('keeps the old file, its WAL file and its key beside the new ones', async () => {
    const { keychain } = await createDeviceWithArchive();

    expect(listStoredFiles()).toHaveLength(4);
    expect(new Set(keychain.values()).size).toBe(2);
  });

  it('takes effect even if the app is killed before it opens the new file', async () => {
    const { databaseFile, databases, keychain } = createDevice();
    await databaseFile.open();
    keychain.clear();
    await databaseFile.archive();

    await createEncryptedDatabaseFile().open();

    expect(databases[1].directoryUri).not.toBe(databases[0].directoryUri);
  });

  it('opens the newest file after more than nine archives', async () => {
    const { databaseFile, databases } = createDevice();
    for (let archiveCount = 0; archiveCount < 10; archiveCount += 1) await databaseFile.archive();

    await databaseFile.open();

    expect(databases[0].directoryUri).toContain('database-10');
  });
});

describe('deleteAll', () => {
  it('deletes every file and key, archived ones too', async () => {
    const { databaseFile, keychain } = await createDeviceWithArchive();

    await databaseFile.deleteAll();

    expect(Paths.document.list()).toEqual([]);
    expect(keychain.size).toBe(0);
  });

  it('deletes the keys of an earlier installation', async () => {
    const { databaseFile, keychain } = await createDeviceWithArchive();
    reinstallApp();

    await databaseFile.deleteAll();

    expect(keychain.size).toBe(0);
  });

  it('leaves no file without its key when it is interrupted', async () => {
    const { databaseFile } = await createDeviceWithArchive();
    SecureStore.deleteItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));

    await expect(databaseFile.deleteAll()).rejects.toThrow('locked');

    expect(listStoredFiles()).toEqual([]);
  });
});
