import type { Role, RouteName, RouteRequest } from '@ponleu/contract';
import { ApiClient, type RequestOptions } from './api-client';

export interface Credentials {
  phone: string;
  readSmsCode: () => string | Promise<string>;
  /** Staff only. */
  generateTotp?: () => string;
}

/** A signed-in user. It renews its tokens when a move of the clock has expired them. */
export class UserClient extends ApiClient {
  id = '';
  role: Role = 'borrower';
  refreshToken = '';
  /** Set to false to observe a 401. */
  renewsTokens = true;
  private renewal: Promise<void> | null = null;

  constructor(
    baseUrl: string,
    readonly credentials: Credentials,
  ) {
    super(baseUrl);
  }

  get phone(): string {
    return this.credentials.phone;
  }

  async signIn(): Promise<void> {
    const { phone, readSmsCode, generateTotp } = this.credentials;
    const client = new ApiClient(this.baseUrl);
    client.language = this.language;
    await client.callRoute('requestOtp', { body: { phone } });
    const session = await client.callRoute('verifyOtp', {
      body: { phone, code: await readSmsCode() },
    });
    client.accessToken = session.accessToken;
    const { accessToken } = generateTotp
      ? await client.callRoute('verifyTotp', { body: { code: generateTotp() } })
      : session;
    this.id = session.userId;
    this.role = session.role;
    this.accessToken = accessToken;
    this.refreshToken = session.refreshToken;
  }

  override async sendRequest<Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
    options?: RequestOptions,
  ): Promise<Response> {
    const sentToken = this.accessToken;
    const response = await super.sendRequest(name, request, options);
    if (response.status !== 401 || !this.renewsTokens) return response;
    if (sentToken === this.accessToken) {
      this.renewal ??= this.renewTokens().finally(() => (this.renewal = null));
      await this.renewal;
    }
    return super.sendRequest(name, request, options);
  }

  private async renewTokens(): Promise<void> {
    const response = await super.sendRequest('refreshTokens', {
      body: { refreshToken: this.refreshToken },
    });
    if (!response.ok) return this.signIn();
    const tokens = (await response.json()) as { accessToken: string; refreshToken: string };
    this.accessToken = tokens.accessToken;
    this.refreshToken = tokens.refreshToken;
  }
}
