import type { PageKey, PageRequest } from '../platform/pagination';
import type { DocumentRecord, FileErasureRecord, UploadCounterRecord } from './tables';

export interface DocumentStore {
  /** The photo that now fills each of the borrower's slots. */
  findCurrentDocuments(userId: string): Promise<DocumentRecord[]>;
  /** Newest first. */
  listCurrentDocuments(userId: string, page: PageRequest): Promise<DocumentRecord[]>;
  /** In no particular order. Erased photos are left out. */
  findDocuments(ids: readonly string[]): Promise<DocumentRecord[]>;
  /** The IDs of all borrowers' photos, ascending. */
  listDocumentIds(afterId: string | null, limit: number): Promise<string[]>;
  lockDocument(id: string): Promise<DocumentRecord | undefined>;
  insertDocument(document: DocumentRecord): Promise<void>;
  markReplaced(id: string, replacedAt: Date): Promise<void>;
  deleteDocument(id: string): Promise<void>;
  /** Returns the deleted rows, replaced photos included. */
  deleteBorrowerDocuments(userId: string): Promise<DocumentRecord[]>;

  insertErasures(storagePaths: readonly string[], dueAt: Date): Promise<void>;
  postponeErasure(storagePath: string, dueAt: Date): Promise<void>;
  findDueErasures(now: Date, limit: number): Promise<FileErasureRecord[]>;
  /** Returns false when the path is not queued. Waits for a concurrent delete of the same path. */
  deleteErasure(storagePath: string): Promise<boolean>;

  findUploadCounter(userId: string): Promise<UploadCounterRecord | undefined>;
  upsertUploadCounter(counter: UploadCounterRecord): Promise<void>;
}

export function getDocumentPageKey({ uploadedAt, id }: DocumentRecord): PageKey {
  return { at: uploadedAt, id };
}
