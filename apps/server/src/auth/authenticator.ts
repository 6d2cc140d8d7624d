import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '../platform/context';
import { requireFound } from '../platform/refusal';
import type { UserRecord } from '../users/tables';
import { deriveKey } from './keys';
import { NO_FAILURES } from './lockout';
import type { AuthenticatorRecord } from './tables';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

// The user ID is authenticated data, so a secret that is copied to another row does not decrypt.
function encryptSecret(key: Buffer, userId: string, secret: Secret): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(userId));
  return Buffer.concat([
    nonce,
    cipher.update(secret.bytes),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64');
}

function decryptSecret(key: Buffer, { userId, encryptedSecret }: AuthenticatorRecord): Secret {
  const bytes = Buffer.from(encryptedSecret, 'base64');
  const decipher = createDecipheriv(CIPHER, key, bytes.subarray(0, NONCE_BYTES))
    .setAAD(Buffer.from(userId))
    .setAuthTag(bytes.subarray(-TAG_BYTES));
  const plaintext = Buffer.concat([
    decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
    decipher.final(),
  ]);
  return Secret.fromHex(plaintext.toString('hex'));
}

/** Replaces any earlier authenticator. Returns the otpauth:// URI, which is not stored. */
export async function enrolAuthenticator(
  { services, stores }: Context,
  user: UserRecord,
): Promise<string> {
  const totp = new TOTP({ issuer: 'Ponleu', label: user.phone, secret: new Secret() });
  const key = deriveKey(services.authSecret, 'authenticator');
  await stores.auth.saveAuthenticator({
    userId: user.id,
    encryptedSecret: encryptSecret(key, user.id, totp.secret),
    usedSteps: [],
    ...NO_FAILURES,
  });
  return totp.toString();
}

export async function loadAuthenticator(
  { services, stores }: Context,
  userId: string,
): Promise<{ record: AuthenticatorRecord; totp: TOTP }> {
  const record = requireFound(await stores.auth.findAuthenticator(userId));
  const secret = decryptSecret(deriveKey(services.authSecret, 'authenticator'), record);
  return { record, totp: new TOTP({ secret }) };
}
