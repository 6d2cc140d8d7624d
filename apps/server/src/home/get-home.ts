import type { Application, Home } from '@ponleu/contract';
import {
  calculateCreditLimit,
  findMissingSlots,
  formatDecimal,
  getApplicationStatus,
  isApplicationOpen,
} from '@ponleu/rules';
import { presentApplication } from '../applications/present-application';
import { presentLoan } from '../loans/present-loan';
import { createSnapshot } from '../loans/snapshot';
import { presentMessageSummary } from '../messages/present-message';
import { presentNotice } from '../notices/present-notice';
import type { UserContext } from '../platform/context';
import { requireFound } from '../platform/refusal';
import type { HomeRecords } from './store';

async function loadApplication({ stores, now }: UserContext, id: string): Promise<Application> {
  const [record, holidays] = await Promise.all([
    stores.applications.findApplication(id),
    stores.holidays.findHolidayDates(),
  ]);
  return presentApplication(requireFound(record), holidays, now);
}

async function hasAllPhotos({ stores, actor, today }: UserContext): Promise<boolean> {
  return (
    findMissingSlots(await stores.documents.findCurrentDocuments(actor.id), today).length === 0
  );
}

export async function getHome(context: UserContext, records: HomeRecords): Promise<Home> {
  const { services, now, today, language } = context;
  const { profile, current } = records;
  const lastApplication = records.lastApplication && {
    id: records.lastApplication.id,
    status: getApplicationStatus(records.lastApplication, now),
  };
  const hasOpenApplication = lastApplication !== null && isApplicationOpen(lastApplication.status);
  return {
    asOf: now.toISOString(),
    today,
    fullName: profile?.fullName ?? null,
    isKycComplete:
      profile !== null &&
      (profile.kycStatus === 'verified' || hasOpenApplication || (await hasAllPhotos(context))),
    creditLimitUsd: calculateCreditLimit(records.settledOnTimeCount),
    loan: current && presentLoan(createSnapshot(current.loan, current.entries, today)),
    application: hasOpenApplication ? await loadApplication(context, lastApplication.id) : null,
    lastApplication,
    refundDue: formatDecimal(records.refundDueCents),
    payTo: services.lender.payTo,
    notice: current?.notice ? presentNotice(current.notice) : null,
    unreadCount: records.unreadCount,
    recentMessages: records.recentMessages.map((message) =>
      presentMessageSummary(message, language),
    ),
  };
}
