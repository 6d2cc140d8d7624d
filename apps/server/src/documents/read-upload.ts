import { documentSlotFields, MAX_PHOTO_MEGABYTES } from '@ponleu/contract';
import type { DocumentSlot } from '@ponleu/rules';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../platform/refusal';

const LIMITS = { fileSize: MAX_PHOTO_MEGABYTES * 2 ** 20, files: 1, fields: 8, fieldSize: 256 };

export interface Upload {
  slot: DocumentSlot;
  content: Buffer;
}

/** Has the shape of Fastify's validation error, so that it is rendered like one for a JSON body. */
class PartValidationError extends Error {
  readonly validation: { instancePath: string; message: string }[];

  constructor(issues: readonly { path: PropertyKey[]; message: string }[]) {
    super('Multipart body failed validation');
    this.validation = issues.map(({ path, message }) => ({
      instancePath: `/${path.join('/')}`,
      message,
    }));
  }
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

/** Reads the parts kind, monthCovered and file, which may arrive in any order. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const parts = await readParts(request);
  const slot = documentSlotFields.safeParse(parts);
  if (!slot.success) throw new PartValidationError(slot.error.issues);
  if (!Buffer.isBuffer(parts.file))
    throw new PartValidationError([{ path: ['file'], message: 'required' }]);
  return { slot: slot.data, content: parts.file };
}
