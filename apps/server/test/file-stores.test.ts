import fc from 'fast-check';
import { mkdtemp, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createDirectoryFileStore } from '../src/platform/files/directory-file-store';
import { createEncryptedFileStore } from '../src/platform/files/encrypted-file-store';
import type { FileStore } from '../src/platform/services';

const PATH = 'abc/photo';
const CONTENT = Buffer.from('sample photo bytes');
const KEY = Buffer.alloc(32, 1);
const OTHER_KEY = Buffer.alloc(32, 2);

let rootDirectory: string;
let directoryStore: FileStore;

function createEncryptedStore(currentKey = KEY, ...previousKeys: Buffer[]) {
  return createEncryptedFileStore(directoryStore, { currentKey, previousKeys });
}

beforeEach(async () => {
  rootDirectory = await mkdtemp(join(tmpdir(), 'ponleu-files-'));
  directoryStore = createDirectoryFileStore(rootDirectory);
});

afterEach(() => rm(rootDirectory, { recursive: true }));

describe('directory store', () => {
  test('a write replaces the file and leaves no temporary file', async () => {
    await directoryStore.writeFile(PATH, Buffer.from('previous'));
    await directoryStore.writeFile(PATH, CONTENT);
    expect(await directoryStore.readFile(PATH)).toEqual(CONTENT);
    expect(await readdir(join(rootDirectory, 'abc'))).toEqual(['photo']);
  });

  test('only the owner can read a file', async () => {
    await directoryStore.writeFile(PATH, CONTENT);
    expect((await stat(join(rootDirectory, PATH))).mode & 0o777).toBe(0o600);
  });

  test('a missing file can be deleted, and reads as null', async () => {
    await directoryStore.deleteFile(PATH);
    expect(await directoryStore.readFile(PATH)).toBeNull();
  });

  test('a delete also removes what an interrupted write left', async () => {
    await directoryStore.writeFile(PATH, CONTENT);
    await writeFile(join(rootDirectory, `${PATH}.tmp`), CONTENT);
    await directoryStore.deleteFile(PATH);
    expect(await readdir(join(rootDirectory, 'abc'))).toEqual([]);
  });
});

describe('encrypted store', () => {
  test('any content is read back unchanged', async () => {
    const store = createEncryptedStore();
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ size: 'large' }), async (bytes) => {
        await store.writeFile(PATH, Buffer.from(bytes));
        expect(await store.readFile(PATH)).toEqual(Buffer.from(bytes));
      }),
      { numRuns: 20, examples: [[new Uint8Array()]] },
    );
  });

  test('each write stores a new ciphertext', async () => {
    await createEncryptedStore().writeFile(PATH, CONTENT);
    const first = await directoryStore.readFile(PATH);
    await createEncryptedStore().writeFile(PATH, CONTENT);
    expect(first?.includes(CONTENT)).toBe(false);
    expect(await directoryStore.readFile(PATH)).not.toEqual(first);
  });

  test('a change to any byte is detected', async () => {
    const store = createEncryptedStore();
    await store.writeFile(PATH, CONTENT);
    const stored = await readFile(join(rootDirectory, PATH));
    for (const [index, byte] of stored.entries()) {
      await writeFile(join(rootDirectory, PATH), stored.with(index, byte ^ 1));
      await expect(store.readFile(PATH)).rejects.toThrow(`path=${PATH}`);
    }
  });

  test('a file that was moved to another path does not open', async () => {
    await createEncryptedStore().writeFile(PATH, CONTENT);
    await rename(join(rootDirectory, PATH), join(rootDirectory, 'abc/other'));
    await expect(createEncryptedStore().readFile('abc/other')).rejects.toThrow(
      'failed authentication',
    );
  });

  test('a previous key still decrypts', async () => {
    await createEncryptedStore().writeFile(PATH, CONTENT);
    expect(await createEncryptedStore(OTHER_KEY, KEY).readFile(PATH)).toEqual(CONTENT);
  });

  test('an unknown key is reported by its ID', async () => {
    await createEncryptedStore().writeFile(PATH, CONTENT);
    await expect(createEncryptedStore(OTHER_KEY).readFile(PATH)).rejects.toThrow(
      /keyId=[0-9a-f]{16}$/,
    );
  });
});
