import {
  describeFieldProblem,
  documentSlotFields,
  MAX_PHOTO_MEGABYTES,
  type Language,
} from '@ponleu/contract';
import type { DocumentSlot } from '@ponleu/rules';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../platform/refusal';

const LIMITS = { fileSize: MAX_PHOTO_MEGABYTES * 2 ** 20, files: 1, fields: 8, fieldSize: 256 };

export interface Upload {
  slot: DocumentSlot;
  content: Buffer;
}

async function readParts(request: FastifyRequest): Promise<Record<string, unknown>> {
  const parts: Record<string, unknown> = {};
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      parts[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
    }
  } catch (error) {
    // The parser's errors carry no HTTP status, and each one is the sender's fault.
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw new Refusal(isTooLarge ? 'photo_too_large' : 'malformed_request');
  }
  return parts;
}

function createFieldRefusal(field: string, problem: string, language: Language): Refusal {
  const detail = `${field}: ${describeFieldProblem(problem, language)}`;
  return new Refusal('invalid_request', { field, values: { detail } });
}

/** Reads the parts kind, monthCovered and file, which may arrive in any order. */
export async function readUpload(request: FastifyRequest, language: Language): Promise<Upload> {
  const parts = await readParts(request);
  const slot = documentSlotFields.safeParse(parts);
  if (!slot.success) {
    const [issue] = slot.error.issues;
    throw createFieldRefusal(String(issue?.path[0]), String(issue?.message), language);
  }
  if (!Buffer.isBuffer(parts.file)) throw createFieldRefusal('file', 'required', language);
  return { slot: slot.data, content: parts.file };
}
