import type { z } from 'zod';

export const ROLES = ['borrower', 'officer', 'collector'] as const;
export type Role = (typeof ROLES)[number];

/**
 * Who may call a route. 'first_factor' is any signed-in user, including staff who have not yet
 * given an authenticator code. A list of roles requires that code from staff.
 */
export type Access = 'public' | 'first_factor' | readonly Role[];

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  /** A JSON request body. */
  body?: z.ZodType;
  /** The content type of a request body that is not JSON. */
  consumes?: 'multipart/form-data' | '*/*';
  /** A JSON reply. A route with neither `reply` nor `produces` answers 204. */
  reply?: z.ZodType;
  /** The content type of a reply that is not JSON. */
  produces?: 'image/jpeg' | 'text/csv';
}

export type RouteTable = Record<string, RouteDefinition>;
