import { z } from 'zod';
import { phoneField, sixDigitCodeField } from '../common/fields';
import { LANGUAGES } from '../common/language';
import { ROLES, type RouteTable } from '../common/route';
import { idSchema } from '../common/schemas';

const accessTokenSchema = z.object({ accessToken: z.string(), expiresInSeconds: z.int() });
const tokenPairSchema = accessTokenSchema.extend({ refreshToken: z.string() });

export const authRoutes = {
  requestOtp: {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Send a sign-in code by SMS',
    access: 'public',
    body: z.object({ phone: phoneField }),
    reply: z.object({ resendInSeconds: z.int(), expiresInSeconds: z.int() }),
  },
  verifyOtp: {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Sign in with the code',
    access: 'public',
    body: z.object({ phone: phoneField, code: sixDigitCodeField }),
    reply: tokenPairSchema.extend({ userId: idSchema, role: z.enum(ROLES), isNew: z.boolean() }),
  },
  verifyTotp: {
    method: 'POST',
    path: '/auth/totp',
    summary: 'Complete a staff sign-in with an authenticator code',
    access: 'first_factor',
    body: z.object({ code: sixDigitCodeField }),
    reply: accessTokenSchema,
  },
  refreshTokens: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new pair',
    access: 'public',
    body: z.object({ refreshToken: z.string().min(1).max(500) }),
    reply: tokenPairSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End both tokens',
    access: 'first_factor',
  },
  setLanguage: {
    method: 'PUT',
    path: '/account/language',
    summary: 'Set the language of SMS messages',
    access: ROLES,
    body: z.object({ language: z.enum(LANGUAGES) }),
  },
} as const satisfies RouteTable;
