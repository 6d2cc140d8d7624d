import { z } from 'zod';
import {
  createTextField,
  dateField,
  monthlyIncomeField,
  nameField,
  nineDigitsField,
} from '../common/fields';
import type { RouteTable } from '../common/route';
import { dateSchema, decimalSchema, idSchema } from '../common/schemas';

export const KYC_STATUSES = ['incomplete', 'submitted', 'verified', 'rejected'] as const;
export type KycStatus = (typeof KYC_STATUSES)[number];

export const KYC_LOCK_REASONS = ['application_open', 'awaiting_disbursement'] as const;
export type KycLockReason = (typeof KYC_LOCK_REASONS)[number];

export const profileBody = z.object({
  fullName: nameField,
  dob: dateField,
  idNumber: nineDigitsField,
  idExpiry: dateField,
  employer: createTextField(120),
  monthlyIncomeUsd: monthlyIncomeField,
  abaAccountNo: nineDigitsField,
  abaHolderName: nameField,
  phoneOwnDeclared: z.boolean('required'),
});

export const profileSchema = z
  .object({
    userId: idSchema,
    fullName: z.string(),
    dob: dateSchema,
    idNumber: z.string(),
    idExpiry: dateSchema,
    employer: z.string(),
    monthlyIncomeUsd: decimalSchema,
    abaAccountNo: z.string(),
    abaHolderName: z.string(),
    phoneOwnDeclared: z.boolean(),
    creditLimitUsd: z.int(),
    kycStatus: z.enum(KYC_STATUSES),
    /** Why the profile and photos cannot be changed. Null while they can. */
    lockReason: z.enum(KYC_LOCK_REASONS).nullable(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profileSchema>;

export const borrowerRoutes = {
  getProfile: {
    method: 'GET',
    path: '/profile',
    summary: 'Read the profile',
    access: ['borrower'],
    reply: profileSchema,
  },
  saveProfile: {
    method: 'PUT',
    path: '/profile',
    summary: 'Create or replace the profile',
    access: ['borrower'],
    body: profileBody,
    reply: profileSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account and its photos',
    access: ['borrower'],
  },
} as const satisfies RouteTable;
