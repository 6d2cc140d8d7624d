import { z } from 'zod';
import { dateField, nameField } from '../common/fields';
import type { RouteTable } from '../common/route';
import { createPageSchema, dateSchema, pageQuery } from '../common/schemas';

const holidayParams = z.object({ date: dateField });

const holidaySchema = z.object({ date: dateSchema, name: z.string() }).meta({ id: 'Holiday' });
export type Holiday = z.infer<typeof holidaySchema>;

export const holidayRoutes = {
  listHolidays: {
    method: 'GET',
    path: '/holidays',
    summary: 'List the public holidays by date',
    access: ['officer'],
    query: pageQuery.extend({ after: dateField.optional() }),
    reply: createPageSchema(holidaySchema),
  },
  saveHoliday: {
    method: 'PUT',
    path: '/holidays/:date',
    summary: 'Add or rename a public holiday',
    access: ['officer'],
    params: holidayParams,
    body: z.object({ name: nameField }),
    reply: holidaySchema,
  },
  deleteHoliday: {
    method: 'DELETE',
    path: '/holidays/:date',
    summary: 'Remove a public holiday',
    access: ['officer'],
    params: holidayParams,
  },
} as const satisfies RouteTable;
