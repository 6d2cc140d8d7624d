import { ApiClient } from '../../dev/scenario/api-client';
import type { TestServer } from './test-server';

export async function requestCode(server: TestServer, phone: string) {
  await server.anonymous.callRoute('requestOtp', { body: { phone } });
  return server.services.sms.getLatestCode(phone);
}

/** Passes the first factor only. The returned client does not renew its tokens. */
export async function signInBySms(server: TestServer, phone = server.generatePhone()) {
  const code = await requestCode(server, phone);
  const session = await server.anonymous.callRoute('verifyOtp', { body: { phone, code } });
  const client = new ApiClient(server.url);
  client.accessToken = session.accessToken;
  return { client, ...session };
}

export function getWrongCode(code: string) {
  return String((Number(code) + 1) % 1_000_000).padStart(6, '0');
}
