import type { FileStore } from '@ponleu/server/platform/services';

export class MemoryFileStore implements FileStore {
  readonly files = new Map<string, Buffer>();

  async writeFile(path: string, content: Buffer): Promise<void> {
    this.files.set(path, content);
  }

  async readFile(path: string): Promise<Buffer | null> {
    return this.files.get(path) ?? null;
  }

  async deleteFile(path: string): Promise<void> {
    this.files.delete(path);
  }
}
