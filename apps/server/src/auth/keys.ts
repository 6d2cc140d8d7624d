import { createHmac, hkdfSync } from 'node:crypto';

const KEY_LENGTH_BYTES = 32;

type KeyPurpose =
  'access-token' | 'sign-in-code' | 'authenticator' | 'totp-request' | 'network-address';

/** Derives an independent key for each use of the root secret. */
export function deriveKey(authSecret: string, purpose: KeyPurpose): Buffer {
  return Buffer.from(hkdfSync('sha256', authSecret, 'ponleu', purpose, KEY_LENGTH_BYTES));
}

/** For values with so little entropy that a plain hash could be reversed by enumeration. */
export function computeKeyedHash(authSecret: string, purpose: KeyPurpose, value: string): string {
  return createHmac('sha256', deriveKey(authSecret, purpose)).update(value).digest('base64url');
}
