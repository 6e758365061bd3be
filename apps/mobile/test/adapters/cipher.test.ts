import { createWebCryptoCipher } from '../../dev/fakes/web-crypto-cipher';
import { createCipher } from '../../src/adapters/cipher';

jest.mock('expo-crypto', () => jest.requireActual('./support/node-aes'));

const PLAINTEXT = Uint8Array.of(1, 2, 3, 4, 5);
const HEADER = Uint8Array.of(9);

describe.each([16, 32])('the cipher with a key of %i bytes', (keyLength) => {
  const key = new Uint8Array(keyLength).fill(7);

  it('writes what the Web Crypto cipher reads', async () => {
    const sealedData = await createCipher().encrypt(PLAINTEXT, key, HEADER);

    expect(await createWebCryptoCipher().decrypt(sealedData, key, HEADER)).toEqual(PLAINTEXT);
  });

  it('reads what the Web Crypto cipher writes', async () => {
    const sealedData = await createWebCryptoCipher().encrypt(PLAINTEXT, key, HEADER);

    expect(await createCipher().decrypt(sealedData, key, HEADER)).toEqual(PLAINTEXT);
  });

  it('rejects changed additional data', async () => {
    const sealedData = await createCipher().encrypt(PLAINTEXT, key, HEADER);

    await expect(createCipher().decrypt(sealedData, key, Uint8Array.of(8))).rejects.toThrow();
  });
});
