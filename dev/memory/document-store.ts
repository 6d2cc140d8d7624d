import { getDocumentPageKey, type DocumentStore } from '@ponleu/server/documents/store';
import { documents, fileErasures, uploadCounters } from '@ponleu/server/documents/tables';
import type { MemoryTables } from './memory-tables';
import { selectPage } from './select-page';

export function createDocumentStore(tables: MemoryTables): DocumentStore {
  const findCurrentDocuments: DocumentStore['findCurrentDocuments'] = async (userId) =>
    tables.selectRows(documents, (row) => row.userId === userId && !row.replacedAt);
  return {
    findCurrentDocuments,
    listCurrentDocuments: async (userId, page) =>
      selectPage(await findCurrentDocuments(userId), page, 'desc', getDocumentPageKey),
    findDocuments: async (ids) => tables.selectRows(documents, (row) => ids.includes(row.id)),
    listDocumentIds: async (afterId, limit) =>
      tables
        .selectRows(documents, (row) => afterId === null || row.id > afterId)
        .map((row) => row.id)
        .sort()
        .slice(0, limit),
    lockDocument: async (id) => tables.findRow(documents, (row) => row.id === id),
    insertDocument: async (document) => tables.insertRows(documents, [document]),
    markReplaced: async (id, replacedAt) =>
      tables.updateRows(documents, (row) => row.id === id, { replacedAt }),
    deleteDocument: async (id) => tables.deleteRows(documents, (row) => row.id === id),
    async deleteBorrowerDocuments(userId) {
      const deleted = tables.selectRows(documents, (row) => row.userId === userId);
      tables.deleteRows(documents, (row) => deleted.includes(row));
      return deleted;
    },

    async insertErasures(storagePaths, dueAt) {
      tables.insertRows(
        fileErasures,
        storagePaths.map((storagePath) => ({ storagePath, dueAt })),
      );
    },
    postponeErasure: async (storagePath, dueAt) =>
      tables.updateRows(fileErasures, (row) => row.storagePath === storagePath, { dueAt }),
    findDueErasures: async (now, limit) =>
      tables.selectRows(fileErasures, (row) => row.dueAt <= now).slice(0, limit),
    async deleteErasure(storagePath) {
      const erasure = tables.findRow(fileErasures, (row) => row.storagePath === storagePath);
      tables.deleteRows(fileErasures, (row) => row === erasure);
      return erasure !== undefined;
    },

    findUploadCounter: async (userId) =>
      tables.findRow(uploadCounters, (row) => row.userId === userId),
    async upsertUploadCounter(counter) {
      tables.deleteRows(uploadCounters, (row) => row.userId === counter.userId);
      tables.insertRows(uploadCounters, [counter]);
    },
  };
}
