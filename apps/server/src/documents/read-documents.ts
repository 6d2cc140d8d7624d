import type { KycDocument, Page, RouteInput } from '@ponleu/contract';
import { isUndecided } from '@ponleu/rules';
import { recordAudit } from '../audit/record-audit';
import { hasHiddenAccount } from '../payouts/hidden-accounts';
import { runInTransaction, type UserContext } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';
import { Refusal, requireFound } from '../platform/refusal';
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
  const applications = await stores.applications.findBorrowerApplications(userId);
  const application = applications.find(({ documentIds }) => documentIds.includes(id));
  const needsDecision = application !== undefined && isUndecided(application.status);
  // A bank statement prints the account number.
  if (kind === 'statement' && !needsDecision && (await hasHiddenAccount(context, applications)))
    throw new Refusal('account_hidden');

  const content = requireFound(await services.files.readFile(storagePath));
  await runInTransaction(context, (transaction) =>
    recordAudit(transaction, {
      action: 'photo_viewed',
      borrowerId: userId,
      applicationId: application?.id,
      details: { documentId: id, kind, monthCovered },
    }),
  );
  return content;
}
