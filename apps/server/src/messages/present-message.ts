import {
  formatDate,
  formatDateTime,
  formatMonth,
  OVERDUE_NOTICE_BODY,
  renderText,
  type Language,
  type LocalizedText,
  type Message,
  type MessageSummary,
} from '@ponleu/contract';
import { formatUsd, type Cents, type DocumentSlot, type IsoDate } from '@ponleu/rules';
import { APPLICATION_TEXTS, DECLINE_TEXTS, PHOTO_NAMES } from './application-texts';
import { LOAN_TEXTS } from './loan-texts';
import type { MessageContent, Shortfall } from './message-content';
import { MESSAGE_TITLES } from './message-titles';
import type { MessageHeader, MessageRecord } from './tables';

const SUPPORT_REPLY_TEXT: LocalizedText = {
  en: 'We have answered your question. Open Support to read our reply.',
  km: 'យើងបានឆ្លើយសំណួររបស់អ្នកហើយ។ សូមបើកផ្នែកជំនួយ ដើម្បីអានចម្លើយ។',
};

type Sentence = (language: Language) => string;

function createSentence(text: LocalizedText, amountCents?: Cents, date?: IsoDate): Sentence {
  return (language) =>
    renderText(text, language, {
      ...(amountCents !== undefined && { amount: formatUsd(amountCents) }),
      ...(date !== undefined && { date: formatDate(date, language) }),
    });
}

function describeApproval(amountCents: Cents, expiresAt: string): Sentence {
  return (language) =>
    renderText(APPLICATION_TEXTS.approved, language, {
      amount: formatUsd(amountCents),
      expiresAt: formatDateTime(new Date(expiresAt), language),
    });
}

function describeRetakes(slots: readonly DocumentSlot[]): Sentence {
  return (language) => {
    const photoNames = slots.map(({ kind, monthCovered }) =>
      renderText(
        PHOTO_NAMES[kind],
        language,
        monthCovered ? { month: formatMonth(monthCovered, language) } : {},
      ),
    );
    return renderText(APPLICATION_TEXTS.retakeRequested, language, {
      photos: photoNames.join(', '),
    });
  };
}

function describeBalance(balanceCents: Cents): Sentence {
  return createSentence(
    balanceCents === 0 ? LOAN_TEXTS.paid_off : LOAN_TEXTS.balance,
    balanceCents,
  );
}

function describeRefundDue(refundDueCents: Cents): Sentence[] {
  return refundDueCents > 0 ? [createSentence(LOAN_TEXTS.refund_due, refundDueCents)] : [];
}

function describeNextLateFee(fee: Shortfall['nextLateFee']): Sentence {
  return fee
    ? createSentence(LOAN_TEXTS.next_late_fee, fee.amountCents, fee.date)
    : createSentence(LOAN_TEXTS.late_fees_capped);
}

function describeShortfall({ amountCents, nextLateFee, dailyLateFeeCents }: Shortfall): Sentence[] {
  return [
    createSentence(LOAN_TEXTS.shortfall, amountCents),
    describeNextLateFee(nextLateFee),
    ...(nextLateFee ? [createSentence(LOAN_TEXTS.daily_late_fee, dailyLateFeeCents)] : []),
  ];
}

function listSentences(content: MessageContent): Sentence[] {
  switch (content.kind) {
    case 'application_approved':
      return [describeApproval(content.amountCents, content.expiresAt)];
    case 'application_declined':
      return [createSentence(DECLINE_TEXTS[content.reason])];
    case 'retake_requested':
      return [describeRetakes(content.slots)];
    case 'loan_disbursed':
    case 'disbursement_undone':
    case 'loan_cancelled':
    case 'refund_sent':
      return [createSentence(LOAN_TEXTS[content.kind], content.amountCents)];
    case 'payment_received':
      return [
        createSentence(LOAN_TEXTS.payment_received, content.amountCents, content.receivedOn),
        describeBalance(content.balanceCents),
        ...describeRefundDue(content.refundDueCents),
      ];
    case 'entry_reversed':
      return [
        createSentence(LOAN_TEXTS[`${content.entryKind}_reversed`], content.amountCents),
        describeBalance(content.balanceCents),
        createSentence(LOAN_TEXTS.dispute),
      ];
    case 'late_fees_waived':
      return [
        createSentence(LOAN_TEXTS.late_fees_waived, content.amountCents),
        describeBalance(content.balanceCents),
      ];
    case 'due_soon':
      return [createSentence(LOAN_TEXTS.due_soon, content.amountCents, content.dueDate)];
    case 'due_today':
    case 'grace_ending':
      return [
        createSentence(LOAN_TEXTS[content.kind], content.amountCents, content.dueDate),
        describeNextLateFee(content.nextLateFee),
        createSentence(LOAN_TEXTS.already_paid),
      ];
    case 'overdue_notice':
      return [createSentence(OVERDUE_NOTICE_BODY, content.amountCents)];
    case 'support_reply':
      return [createSentence(SUPPORT_REPLY_TEXT)];
  }
}

/** A shortfall has a paragraph of its own, so that it is not missed after the receipt. */
function renderBody(content: MessageContent, language: Language): string {
  const paragraphs = [listSentences(content)];
  if (content.kind === 'payment_received' && content.shortfall) {
    paragraphs.push(describeShortfall(content.shortfall));
  }
  return paragraphs
    .map((sentences) => sentences.map((renderSentence) => renderSentence(language)).join(' '))
    .join('\n\n');
}

export function presentMessageSummary(
  { id, kind, createdAt, readAt }: MessageHeader,
  language: Language,
): MessageSummary {
  return {
    id,
    kind,
    title: MESSAGE_TITLES[kind][language],
    createdAt: createdAt.toISOString(),
    readAt: readAt?.toISOString() ?? null,
  };
}

export function presentMessage(
  {
    subjectId,
    content,
    ...header
  }: Pick<MessageRecord, 'id' | 'subjectId' | 'content' | 'createdAt' | 'readAt'>,
  language: Language,
): Message {
  return {
    subjectId,
    body: renderBody(content, language),
    ...presentMessageSummary({ kind: content.kind, ...header }, language),
  };
}
