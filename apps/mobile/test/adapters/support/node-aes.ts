// The part of expo-crypto that the adapters use, on Node's crypto. It follows the Kotlin module.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export const AESKeySize = { AES256: 256 };

export const AESEncryptionKey = {
  import: async (bytes) => ({ bytes, algorithm: `aes-${bytes.length * 8}-gcm` }),
  async generate(bitCount) {
    const bytes = randomBytes(bitCount / 8);
    return { encoded: async (encoding) => bytes.toString(encoding) };
  },
};

export const AESSealedData = {
  fromCombined: (bytes, { ivLength, tagLength }) => ({
    iv: bytes.subarray(0, ivLength),
    ciphertext: bytes.subarray(ivLength, -tagLength),
    tag: bytes.subarray(-tagLength),
  }),
};

export async function aesEncryptAsync(plaintext, key, { nonce, tagLength, additionalData }) {
  const iv = randomBytes(nonce.length);
  const cipher = createCipheriv(key.algorithm, key.bytes, iv, { authTagLength: tagLength });
  cipher.setAAD(additionalData);
  const bytes = [...iv, ...cipher.update(plaintext), ...cipher.final(), ...cipher.getAuthTag()];
  return { combined: async () => Uint8Array.from(bytes) };
}

export async function aesDecryptAsync({ iv, ciphertext, tag }, key, { additionalData }) {
  const decipher = createDecipheriv(key.algorithm, key.bytes, iv);
  decipher.setAAD(additionalData).setAuthTag(tag);
  // Java's Cipher.getOutputSize may exceed the length of the plaintext.
  const output = new Uint8Array(ciphertext.length + tag.length);
  output.set([...decipher.update(ciphertext), ...decipher.final()]);
  return output;
}
