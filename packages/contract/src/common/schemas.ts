import { z } from 'zod';

export const DEFAULT_PAGE_SIZE = 50;
export const MAX_PAGE_SIZE = 200;

export const idSchema = z.guid().toLowerCase();
export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime();
export const decimalSchema = z
  .string()
  .regex(/^-?\d+\.\d{2}$/)
  .meta({ example: '35.50' });

export const idParams = z.object({ id: idSchema });

/** A query-string flag. */
export const flagParam = z
  .enum(['true', 'false'])
  .default('false')
  .transform((flag) => flag === 'true');

export const pageQuery = z.object({
  cursor: z.string().min(1).max(600).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const refusalSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'Refusal' });
export type RefusalBody = z.infer<typeof refusalSchema>;
