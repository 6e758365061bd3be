import type { Cipher } from '../../src/services/files';

const NONCE_LENGTH = 12;

interface AesGcmInput {
  data: Uint8Array;
  key: Uint8Array;
  nonce: Uint8Array;
  additionalData: Uint8Array;
}

async function runAesGcm(
  operation: 'encrypt' | 'decrypt',
  { data, key, nonce, additionalData }: AesGcmInput,
): Promise<Uint8Array> {
  const cryptoKey = await crypto.subtle.importKey('raw', key.slice(), 'AES-GCM', false, [
    operation,
  ]);
  const algorithm = { name: 'AES-GCM', iv: nonce.slice(), additionalData: additionalData.slice() };
  return new Uint8Array(await crypto.subtle[operation](algorithm, cryptoKey, data.slice()));
}

/** Real AES-GCM for Node and the browser, with the same layout as on the phone. */
export function createWebCryptoCipher(): Cipher {
  return {
    async encrypt(data, key, additionalData) {
      const nonce = crypto.getRandomValues(new Uint8Array(NONCE_LENGTH));
      const ciphertext = await runAesGcm('encrypt', { data, key, nonce, additionalData });
      const sealedData = new Uint8Array(NONCE_LENGTH + ciphertext.length);
      sealedData.set(nonce);
      sealedData.set(ciphertext, NONCE_LENGTH);
      return sealedData;
    },
    decrypt: (sealedData, key, additionalData) =>
      runAesGcm('decrypt', {
        data: sealedData.subarray(NONCE_LENGTH),
        nonce: sealedData.subarray(0, NONCE_LENGTH),
        key,
        additionalData,
      }),
  };
}
