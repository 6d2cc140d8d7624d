import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { FileStore } from '../services';

const FILE_MODE = 0o600;
const DIRECTORY_MODE = 0o700;

/** Fixed, so that deleteFile also finds what an interrupted write left. A path has one writer. */
const TEMPORARY_SUFFIX = '.tmp';

function ignoreMissingFile(error: unknown): null {
  if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
  throw error;
}

/** A created, renamed or deleted entry survives a power cut only once its directory is synced. */
async function syncDirectory(directory: string): Promise<void> {
  const handle = await open(directory, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export function createDirectoryFileStore(rootDirectory: string): FileStore {
  return {
    async writeFile(path, content) {
      const target = join(rootDirectory, path);
      const directory = dirname(target);
      const createdDirectory = await mkdir(directory, { recursive: true, mode: DIRECTORY_MODE });
      if (createdDirectory !== undefined) await syncDirectory(dirname(directory));
      await writeFile(target + TEMPORARY_SUFFIX, content, { mode: FILE_MODE, flush: true });
      await rename(target + TEMPORARY_SUFFIX, target);
      await syncDirectory(directory);
    },
    readFile: (path) => readFile(join(rootDirectory, path)).catch(ignoreMissingFile),
    async deleteFile(path) {
      const target = join(rootDirectory, path);
      await rm(target + TEMPORARY_SUFFIX, { force: true });
      await rm(target, { force: true });
      await syncDirectory(dirname(target)).catch(ignoreMissingFile);
    },
  };
}
