import type { RouteReply } from '@ponleu/contract';
import { MINUTE_MS } from '@ponleu/rules';
import { getServerTimeMs } from '@/store/server-clock';
import { endSession, saveTokens, useSession, type Tokens } from '@/store/session';
import { isRefusal, NetworkError } from './errors';

const EXPIRY_MARGIN_MS = MINUTE_MS;

type RequestTokens = (refreshToken: string) => Promise<RouteReply<'refreshTokens'>>;

function isCurrentSession(generation: number): boolean {
  return useSession.getState().generation === generation;
}

/** Throws once that session has ended, so that its request never uses the next user's token. */
function getTokens(generation: number): Tokens {
  const { tokens } = useSession.getState();
  if (!tokens || !isCurrentSession(generation))
    throw new NetworkError('Request was cancelled because its session ended');
  return tokens;
}

/** Gives each request a valid access token. Only the server's `not_signed_in` ends a session. */
export class TokenRefresher {
  private readonly refreshesByToken = new Map<string, Promise<void>>();

  constructor(private readonly requestTokens: RequestTokens) {}

  async sendWithToken<Reply>(sendRequest: (accessToken: string) => Promise<Reply>): Promise<Reply> {
    const { generation } = useSession.getState();
    try {
      return await this.sendWithOneRetry(generation, sendRequest);
    } catch (error) {
      if (isRefusal(error, 'not_signed_in') && isCurrentSession(generation))
        await endSession('expired');
      throw error;
    }
  }

  private async sendWithOneRetry<Reply>(
    generation: number,
    sendRequest: (accessToken: string) => Promise<Reply>,
  ): Promise<Reply> {
    let tokens = getTokens(generation);
    // On Android, a 401 that arrives before an upload's body is sent looks like a network error.
    if (tokens.expiresAtMs - getServerTimeMs() < EXPIRY_MARGIN_MS)
      tokens = await this.replaceTokens(generation, tokens);
    try {
      return await sendRequest(tokens.accessToken);
    } catch (error) {
      if (!isRefusal(error, 'not_signed_in')) throw error;
      tokens = await this.replaceTokens(generation, tokens);
      return sendRequest(tokens.accessToken);
    }
  }

  /** A refresh token is valid once, so all requests that hold the same one share its refresh. */
  private async replaceTokens(generation: number, { refreshToken }: Tokens): Promise<Tokens> {
    const isUnused = getTokens(generation).refreshToken === refreshToken;
    if (isUnused && !this.refreshesByToken.has(refreshToken)) {
      const refresh = this.refreshSession(generation, refreshToken).finally(() =>
        this.refreshesByToken.delete(refreshToken),
      );
      this.refreshesByToken.set(refreshToken, refresh);
    }
    await this.refreshesByToken.get(refreshToken);
    return getTokens(generation);
  }

  private async refreshSession(generation: number, refreshToken: string): Promise<void> {
    const issued = await this.requestTokens(refreshToken);
    if (isCurrentSession(generation)) await saveTokens(issued);
  }
}
