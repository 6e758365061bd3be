export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes: () => Promise<Uint8Array>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string | Uint8Array;
}

export interface FileService {
  /** Writes the file to the cache directory and opens the share sheet. */
  shareFile: (file: SharedFile) => Promise<void>;
  sharePdf: (name: string, html: string) => Promise<void>;
  /** Resolves to `undefined` when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  /** Deletes the copies that sharing, printing and picking left in the cache directory. */
  deleteCachedFiles: () => Promise<void>;
}

/** AES-GCM with a key of 16 or 32 bytes. Sealed data is the nonce, the ciphertext and the tag. */
export interface Cipher {
  encrypt: (
    plaintext: Uint8Array,
    key: Uint8Array,
    additionalData: Uint8Array,
  ) => Promise<Uint8Array>;
  /** Rejects if the key is wrong or the data was changed. */
  decrypt: (
    sealedData: Uint8Array,
    key: Uint8Array,
    additionalData: Uint8Array,
  ) => Promise<Uint8Array>;
}
