import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';
import type { FileStore } from '../services';

// A stored file is: format marker, key ID, nonce, ciphertext, authentication tag.
const FORMAT_MARKER = Buffer.from('PNL1');
const KEY_ID_LENGTH = 8;
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;
const NONCE_OFFSET = FORMAT_MARKER.length + KEY_ID_LENGTH;
const HEADER_LENGTH = NONCE_OFFSET + NONCE_LENGTH;
const ALGORITHM = 'aes-256-gcm';

/** Keys of 32 bytes. */
export interface Keyring {
  /** Encrypts every write. */
  currentKey: Buffer;
  /** Only decrypt, until the files that they encrypted have been rewritten. */
  previousKeys: readonly Buffer[];
}

function getKeyId(key: Buffer): Buffer {
  return createHmac('sha256', key).update('photo key ID').digest().subarray(0, KEY_ID_LENGTH);
}

/** The path is authenticated, so that one borrower's file cannot be passed off as another's. */
function buildAssociatedData(header: Buffer, path: string): Buffer {
  return Buffer.concat([header, Buffer.from(path)]);
}

function encryptFile(key: Buffer, path: string, content: Buffer): Buffer {
  const nonce = randomBytes(NONCE_LENGTH);
  const header = Buffer.concat([FORMAT_MARKER, getKeyId(key), nonce]);
  const cipher = createCipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_LENGTH });
  cipher.setAAD(buildAssociatedData(header, path));
  return Buffer.concat([header, cipher.update(content), cipher.final(), cipher.getAuthTag()]);
}

function decryptFile(keys: readonly Buffer[], path: string, stored: Buffer): Buffer {
  const marker = stored.subarray(0, FORMAT_MARKER.length);
  if (stored.length < HEADER_LENGTH + TAG_LENGTH || !marker.equals(FORMAT_MARKER))
    throw new Error(`Stored file has an unknown format: path=${path}`);
  const keyId = stored.subarray(FORMAT_MARKER.length, NONCE_OFFSET);
  const key = keys.find((candidate) => getKeyId(candidate).equals(keyId));
  if (!key)
    throw new Error(
      `Stored file needs a key that is not configured: path=${path}, keyId=${keyId.toString('hex')}`,
    );

  const nonce = stored.subarray(NONCE_OFFSET, HEADER_LENGTH);
  const decipher = createDecipheriv(ALGORITHM, key, nonce, { authTagLength: TAG_LENGTH });
  decipher.setAAD(buildAssociatedData(stored.subarray(0, HEADER_LENGTH), path));
  decipher.setAuthTag(stored.subarray(-TAG_LENGTH));
  try {
    return Buffer.concat([
      decipher.update(stored.subarray(HEADER_LENGTH, -TAG_LENGTH)),
      decipher.final(),
    ]);
  } catch (cause) {
    throw new Error(`Stored file failed authentication: path=${path}`, { cause });
  }
}

export function createEncryptedFileStore(
  store: FileStore,
  { currentKey, previousKeys }: Keyring,
): FileStore {
  const keys = [currentKey, ...previousKeys];
  return {
    writeFile: (path, content) => store.writeFile(path, encryptFile(currentKey, path, content)),
    async readFile(path) {
      const stored = await store.readFile(path);
      return stored && decryptFile(keys, path, stored);
    },
    deleteFile: (path) => store.deleteFile(path),
  };
}
