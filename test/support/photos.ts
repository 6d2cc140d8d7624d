import type { DocumentSlot } from '@ponleu/rules';
import sharp from 'sharp';
import { createPhotoForm, renderBlankPhoto } from '../../dev/scenario/scenario';
import type { UserClient } from '../../dev/scenario/user-client';
import type { MemoryFileStore } from '../../dev/stand-ins/memory-file-store';
import type { TestServer } from './test-server';

export const SELFIE: DocumentSlot = { kind: 'selfie', monthCovered: null };

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: '#c9d6e8' } });
}

export async function uploadPhoto(borrower: UserClient, slot = SELFIE, photo?: Buffer) {
  const rawBody = createPhotoForm(slot, photo ?? (await renderBlankPhoto()));
  return borrower.callRoute('uploadDocument', {}, { rawBody });
}

export async function getUploadRefusal(borrower: UserClient, slot = SELFIE, photo?: Buffer) {
  const rawBody = createPhotoForm(slot, photo ?? (await renderBlankPhoto()));
  return borrower.getRefusal('uploadDocument', {}, { rawBody });
}

export async function downloadPhoto(server: TestServer, id: string) {
  const officer = await server.getOfficer();
  const response = await officer.sendRequest('getDocumentFile', { params: { id } });
  const { status, headers } = response;
  return { status, headers, content: Buffer.from(await response.arrayBuffer()) };
}

export function countStoredFiles(server: TestServer) {
  return (server.services.files as MemoryFileStore).files.size;
}
