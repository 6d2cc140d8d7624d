import { ROLES } from '@ponleu/contract';
import { z } from 'zod';
import { create } from 'zustand';
import { tokenStorage } from '@/lib/platform/storage';
import { getServerTimeMs } from './server-clock';

const STORAGE_KEY = 'ponleu.session';

const storedSessionSchema = z.object({
  user: z.object({ id: z.string(), role: z.enum(ROLES), phone: z.string() }),
  // expiresAtMs is the access token's expiry, on the server's clock.
  tokens: z.object({ accessToken: z.string(), refreshToken: z.string(), expiresAtMs: z.number() }),
});

export type SessionUser = z.infer<typeof storedSessionSchema>['user'];
export type Tokens = z.infer<typeof storedSessionSchema>['tokens'];
type EndReason = 'signed_out' | 'expired' | 'deleted';

interface IssuedTokens {
  accessToken: string;
  refreshToken: string;
  expiresInSeconds: number;
}

/** An SMS code that was sent and is not yet verified. */
export interface CodeRequest {
  phone: string;
  /** On the server's clock. */
  resendAtMs: number;
}

interface SessionState {
  /** Null until sign-in is complete, which for staff includes the authenticator code. */
  user: SessionUser | null;
  codeRequest: CodeRequest | null;
  /** A staff member who has given the SMS code only. */
  pendingStaff: SessionUser | null;
  tokens: Tokens | null;
  /** True from a sign-in with no profile until the eligibility questions open. */
  isNewBorrower: boolean;
  /** Incremented at each sign-in and sign-out, to detect a reply that belongs to an earlier session. */
  generation: number;
  /** Why the previous session ended. */
  endReason: EndReason | null;
}

const NO_SESSION = {
  user: null,
  codeRequest: null,
  pendingStaff: null,
  tokens: null,
  isNewBorrower: false,
  endReason: null,
};

export const useSession = create<SessionState>(() => ({ ...NO_SESSION, generation: 0 }));

function createTokens({ accessToken, refreshToken, expiresInSeconds }: IssuedTokens): Tokens {
  return { accessToken, refreshToken, expiresAtMs: getServerTimeMs() + expiresInSeconds * 1000 };
}

async function updateSession(changes: Partial<SessionState>): Promise<void> {
  useSession.setState(changes);
  const { user, tokens } = useSession.getState();
  try {
    if (user) await tokenStorage.setItem(STORAGE_KEY, JSON.stringify({ user, tokens }));
    else await tokenStorage.removeItem(STORAGE_KEY);
  } catch {
    // With a broken keystore, the session lasts until the app closes.
  }
}

function replaceSession(session: Partial<SessionState>): Promise<void> {
  const generation = useSession.getState().generation + 1;
  return updateSession({ ...NO_SESSION, ...session, generation });
}

/** Needs no connection. SecureStore can throw after a reinstall, which counts as signed out. */
export async function restoreSession(): Promise<void> {
  try {
    const json = await tokenStorage.getItem(STORAGE_KEY);
    if (json !== null) useSession.setState(storedSessionSchema.parse(JSON.parse(json)));
  } catch {
    await endSession('signed_out');
  }
}

export function recordCodeRequest(phone: string, resendInSeconds: number): void {
  const resendAtMs = getServerTimeMs() + resendInSeconds * 1000;
  useSession.setState({ codeRequest: { phone, resendAtMs }, endReason: null });
}

export function startSession(
  user: SessionUser,
  issued: IssuedTokens & { isNew: boolean },
): Promise<void> {
  const tokens = createTokens(issued);
  return replaceSession(
    user.role === 'borrower'
      ? { user, tokens, isNewBorrower: issued.isNew }
      : { pendingStaff: user, tokens },
  );
}

export async function completeSecondFactor(
  issued: Omit<IssuedTokens, 'refreshToken'>,
): Promise<void> {
  const { pendingStaff, tokens } = useSession.getState();
  if (!pendingStaff || !tokens) return;
  await updateSession({
    user: pendingStaff,
    pendingStaff: null,
    tokens: createTokens({ ...issued, refreshToken: tokens.refreshToken }),
  });
}

export function clearNewBorrowerFlag(): void {
  useSession.setState({ isNewBorrower: false });
}

export function saveTokens(issued: IssuedTokens): Promise<void> {
  return updateSession({ tokens: createTokens(issued) });
}

export function endSession(endReason: EndReason): Promise<void> {
  return replaceSession({ endReason });
}
