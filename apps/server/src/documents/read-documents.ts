import type { KycDocument, Page, RouteInput } from '@ponleu/contract';
import { recordAudit } from '../audit/record-audit';
import { runInTransaction, type UserContext } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';
import { requireFound } from '../platform/refusal';
import { getDocumentPageKey } from './store';
import type { DocumentRecord } from './tables';

export function presentDocument(document: DocumentRecord): KycDocument {
  const { id, userId, kind, monthCovered, uploadedAt } = document;
  return { id, userId, kind, monthCovered, uploadedAt: uploadedAt.toISOString() };
}

export async function listDocuments(
  { stores, actor }: UserContext,
  { query }: RouteInput<'listDocuments'>,
): Promise<Page<KycDocument>> {
  const page = await loadPage(
    query,
    (request) => stores.documents.listCurrentDocuments(actor.id, request),
    getDocumentPageKey,
  );
  return mapPage(page, presentDocument);
}

export async function getDocumentFile(
  context: UserContext,
  { params }: RouteInput<'getDocumentFile'>,
): Promise<Buffer> {
  const { stores, services } = context;
  const [document] = await stores.documents.findDocuments([params.id]);
  const { id, userId, kind, monthCovered, storagePath } = requireFound(document);
  const content = requireFound(await services.files.readFile(storagePath));
  const applications = await stores.applications.findBorrowerApplications(userId);
  await runInTransaction(context, (transaction) =>
    recordAudit(transaction, {
      action: 'photo_viewed',
      borrowerId: userId,
      applicationId: applications.find(({ documentIds }) => documentIds.includes(id))?.id,
      details: { documentId: id, kind, monthCovered },
    }),
  );
  return content;
}
