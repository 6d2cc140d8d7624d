import type { Message, Page, RouteInput, RouteReply } from '@ponleu/contract';
import type { UserContext } from '../platform/context';
import { loadPage, mapPage } from '../platform/pagination';
import { Refusal } from '../platform/refusal';
import { presentMessage } from './present-message';
import { getMessagePageKey } from './store';
import type { MessageRecord } from './tables';

async function getOwnMessage({ stores, actor }: UserContext, id: string): Promise<MessageRecord> {
  const message = await stores.messages.findMessage(id);
  if (message?.userId !== actor.id) throw new Refusal('not_found');
  return message;
}

export async function listMessages(
  { stores, actor, language }: UserContext,
  { query }: RouteInput<'listMessages'>,
): Promise<Page<Message>> {
  const records = await loadPage(
    query,
    (page) => stores.messages.listMessages(actor.id, page),
    getMessagePageKey,
  );
  return mapPage(records, (record) => presentMessage(record, language));
}

export async function markMessageRead(
  context: UserContext,
  { params }: RouteInput<'markMessageRead'>,
): Promise<RouteReply<'markMessageRead'>> {
  const { stores, actor, now } = context;
  const message = await getOwnMessage(context, params.id);
  await stores.messages.markRead(message.id, now);
  return { unreadCount: await stores.messages.countUnread(actor.id) };
}

export async function markMessagesReadThrough(
  context: UserContext,
  { params }: RouteInput<'markMessagesReadThrough'>,
): Promise<RouteReply<'markMessagesReadThrough'>> {
  const { stores, actor, now } = context;
  await stores.messages.markReadThrough(await getOwnMessage(context, params.id), now);
  return { unreadCount: await stores.messages.countUnread(actor.id) };
}
