import { and, eq, gt, isNull, lte, sql } from 'drizzle-orm';
import { buildKeyset } from '../platform/database/keyset';
import { matchAny, type Connection } from '../platform/database/sql';
import type { DocumentStore } from './store';
import { documents, fileErasures, uploadCounters } from './tables';

export function createDocumentStore(connection: Connection): DocumentStore {
  const selectCurrent = connection
    .select()
    .from(documents)
    .where(and(eq(documents.userId, sql.placeholder('userId')), isNull(documents.replacedAt)))
    .prepare('select_current_documents');
  const selectByIds = connection
    .select()
    .from(documents)
    .where(matchAny(documents.id, 'ids'))
    .prepare('select_documents');
  return {
    findCurrentDocuments: (userId) => selectCurrent.execute({ userId }),
    listCurrentDocuments(userId, page) {
      const keyset = buildKeyset(page, 'desc', documents.uploadedAt, documents.id);
      return connection
        .select()
        .from(documents)
        .where(and(eq(documents.userId, userId), isNull(documents.replacedAt), keyset.where))
        .orderBy(...keyset.orderBy)
        .limit(page.limit);
    },
    findDocuments: (ids) => selectByIds.execute({ ids }),
    async listDocumentIds(afterId, limit) {
      const rows = await connection
        .select({ id: documents.id })
        .from(documents)
        .where(afterId === null ? undefined : gt(documents.id, afterId))
        .orderBy(documents.id)
        .limit(limit);
      return rows.map((row) => row.id);
    },
    async lockDocument(id) {
      const [document] = await connection
        .select()
        .from(documents)
        .where(eq(documents.id, id))
        .for('update');
      return document;
    },
    async insertDocument(document) {
      await connection.insert(documents).values(document);
    },
    async markReplaced(id, replacedAt) {
      await connection.update(documents).set({ replacedAt }).where(eq(documents.id, id));
    },
    async deleteDocument(id) {
      await connection.delete(documents).where(eq(documents.id, id));
    },
    deleteBorrowerDocuments: (userId) =>
      connection.delete(documents).where(eq(documents.userId, userId)).returning(),

    async insertErasures(storagePaths, dueAt) {
      if (storagePaths.length === 0) return;
      await connection
        .insert(fileErasures)
        .values(storagePaths.map((storagePath) => ({ storagePath, dueAt })));
    },
    async postponeErasure(storagePath, dueAt) {
      await connection
        .update(fileErasures)
        .set({ dueAt })
        .where(eq(fileErasures.storagePath, storagePath));
    },
    findDueErasures: (now, limit) =>
      connection
        .select()
        .from(fileErasures)
        .where(lte(fileErasures.dueAt, now))
        .orderBy(fileErasures.dueAt)
        .limit(limit),
    async deleteErasure(storagePath) {
      const { rowCount } = await connection
        .delete(fileErasures)
        .where(eq(fileErasures.storagePath, storagePath));
      return rowCount === 1;
    },

    async findUploadCounter(userId) {
      const [counter] = await connection
        .select()
        .from(uploadCounters)
        .where(eq(uploadCounters.userId, userId));
      return counter;
    },
    async upsertUploadCounter(counter) {
      await connection
        .insert(uploadCounters)
        .values(counter)
        .onConflictDoUpdate({ target: uploadCounters.userId, set: counter });
    },
  };
}
