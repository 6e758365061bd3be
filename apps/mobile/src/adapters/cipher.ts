import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '../services/files';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export function createCipher(): Cipher {
  return {
    async encrypt(plaintext, key, additionalData) {
      const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key), {
        additionalData,
        nonce: { length: NONCE_LENGTH },
        tagLength: TAG_LENGTH,
      });
      return sealedData.combined();
    },
    async decrypt(sealedBytes, key, additionalData) {
      const layout = { ivLength: NONCE_LENGTH, tagLength: TAG_LENGTH } as const;
      const sealedData = AESSealedData.fromCombined(sealedBytes, layout);
      const output = await aesDecryptAsync(sealedData, await AESEncryptionKey.import(key), {
        additionalData,
      });
      // Android returns its whole output buffer, whose size is only an upper bound.
      return output.subarray(0, sealedBytes.length - NONCE_LENGTH - TAG_LENGTH);
    },
  };
}
