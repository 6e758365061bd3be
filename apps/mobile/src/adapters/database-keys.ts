import { AESEncryptionKey, AESKeySize } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';

function getKeyName(fileIndex: number): string {
  return `database-key-${fileIndex}`;
}

/** Resolves to 64 hexadecimal digits, or to `null` if no key is stored. */
export function readKey(fileIndex: number): Promise<string | null> {
  return SecureStore.getItemAsync(getKeyName(fileIndex));
}

export async function createKey(fileIndex: number): Promise<string> {
  const key = await AESEncryptionKey.generate(AESKeySize.AES256);
  const hexKey = await key.encoded('hex');
  await SecureStore.setItemAsync(getKeyName(fileIndex), hexKey, {
    // iOS backs up the database file, so the key must not leave the device. It must be readable
    // while the phone is locked, because iOS can prewarm the app then.
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  return hexKey;
}

/** Also deletes keys beyond `lastFileIndex`, which the iOS keychain retains after a reinstall. */
export async function deleteKeys(lastFileIndex: number): Promise<void> {
  let lastKeyIndex = lastFileIndex;
  while ((await readKey(lastKeyIndex + 1)) !== null) lastKeyIndex += 1;
  // Descending order leaves no gap for the loop above to stop at after an interruption.
  for (let keyIndex = lastKeyIndex; keyIndex >= 0; keyIndex -= 1)
    await SecureStore.deleteItemAsync(getKeyName(keyIndex));
}
