/** File contents by URI. */
export const fakeFiles = new Map<string, string>();

type PathPart = string | { uri: string };

/** The part of expo-file-system that the app uses, with the native module's failures. */
class Entry {
  readonly uri: string;

  constructor(...parts: PathPart[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }

  get exists() {
    return this.listUris().length > 0;
  }

  create() {
    if (this.exists) throw new Error(`File already exists: uri=${this.uri}`);
    fakeFiles.set(this.uri, '');
  }

  write(content: string) {
    fakeFiles.set(this.uri, content);
  }

  delete() {
    if (!this.exists) throw new Error(`Path does not exist: uri=${this.uri}`);
    for (const uri of this.listUris()) fakeFiles.delete(uri);
  }

  private listUris() {
    return [...fakeFiles.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
  }
}

export const fakeFileSystem = {
  File: Entry,
  Directory: Entry,
  Paths: { document: 'file:///documents', cache: 'file:///cache' },
};
