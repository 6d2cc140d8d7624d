import { DOCUMENT_KINDS, getMonthStart, IDENTITY_DOCUMENT_KINDS } from '@ponleu/rules';
import { z } from 'zod';
import { dateField } from '../common/fields';
import type { RouteTable } from '../common/route';
import {
  createPageSchema,
  dateSchema,
  idParams,
  idSchema,
  pageQuery,
  timestampSchema,
} from '../common/schemas';

export const MAX_PHOTO_MEGABYTES = 8;
export const MAX_PHOTO_MEGAPIXELS = 40;

/** The text parts of an upload. Any date stands for its month, and only a statement has one. */
export const documentSlotFields = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.enum(IDENTITY_DOCUMENT_KINDS) }),
    z.object({ kind: z.literal('statement'), monthCovered: dateField }),
  ])
  .transform((fields) => ({
    kind: fields.kind,
    monthCovered: fields.kind === 'statement' ? getMonthStart(fields.monthCovered) : null,
  }));

export const documentSlotSchema = z.object({
  kind: z.enum(DOCUMENT_KINDS),
  monthCovered: dateSchema.nullable(),
});

export const documentSchema = documentSlotSchema
  .extend({ id: idSchema, userId: idSchema, uploadedAt: timestampSchema })
  .meta({ id: 'Document' });
export type KycDocument = z.infer<typeof documentSchema>;

export const documentRoutes = {
  uploadDocument: {
    method: 'POST',
    path: '/documents',
    summary: 'Upload a photo, as the parts kind, monthCovered and file',
    access: ['borrower'],
    consumes: 'multipart/form-data',
    reply: documentSchema,
  },
  listDocuments: {
    method: 'GET',
    path: '/documents',
    summary: 'List the current photo of each slot',
    access: ['borrower'],
    query: pageQuery,
    reply: createPageSchema(documentSchema),
  },
  getDocumentFile: {
    method: 'GET',
    path: '/documents/:id/file',
    summary: 'Fetch a photo. Each fetch is audited',
    access: ['officer'],
    params: idParams,
    produces: 'image/jpeg',
  },
} as const satisfies RouteTable;
