import { isApplicationOpen } from '@ponleu/rules';
import { recordAudit } from '../audit/record-audit';
import { endUserSessions } from '../auth/end-sessions';
import { eraseFilesNow } from '../documents/erase-queued-files';
import { loadBorrowerStanding } from '../loans/borrower-standing';
import { runInTransaction, type UserContext } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { lockOwnAccount } from '../users/lock-account';

/** Returns the storage paths that it queued for erasure. */
async function closeAccount(context: UserContext): Promise<string[]> {
  const { stores, now } = context;
  const { id: userId } = await lockOwnAccount(context);
  const [{ unsettledLoans }, applications] = await Promise.all([
    loadBorrowerStanding(context, userId),
    stores.applications.findBorrowerApplications(userId),
  ]);
  if (unsettledLoans.length > 0) throw new Refusal('account_has_loan');

  const openApplication = applications.find(({ status }) => isApplicationOpen(status));
  if (openApplication)
    await stores.applications.updateApplication(openApplication.id, {
      status: 'expired',
      retakes: [],
    });
  // Someone who never applied has no lending record to retain.
  if (applications.length === 0) await stores.borrowers.deleteProfile(userId);
  await stores.users.updateUser(userId, { deletedAt: now });
  await endUserSessions(context, userId);
  await recordAudit(context, {
    action: 'account_deleted',
    borrowerId: userId,
    applicationId: applications[0]?.id,
  });

  const documents = await stores.documents.deleteBorrowerDocuments(userId);
  const storagePaths = documents.map((document) => document.storagePath);
  await stores.documents.insertErasures(storagePaths, now);
  return storagePaths;
}

export async function deleteAccount(context: UserContext): Promise<undefined> {
  await eraseFilesNow(context.services, await runInTransaction(context, closeAccount));
}
