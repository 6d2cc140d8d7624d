import type { SmsGateway } from '../services';

const REQUEST_TIMEOUT_MS = 10_000;
const GSM_CODING = '0';
const UCS2_CODING = '2';

/** Printable ASCII, except the backtick, which the GSM 7-bit alphabet lacks. */
const GSM_TEXT_PATTERN = /^[\x20-\x5f\x61-\x7e]*$/;

export interface KannelOptions {
  /** The sendsms URL, such as http://127.0.0.1:13013/cgi-bin/sendsms. */
  url: string;
  username: string;
  password: string;
  sender: string;
}

export function createKannelGateway({
  url,
  username,
  password,
  sender,
}: KannelOptions): SmsGateway {
  return {
    async sendSms({ to, text }) {
      // Without UCS-2 and the charset, Kannel turns Khmer into question marks and still answers 202.
      const coding = GSM_TEXT_PATTERN.test(text) ? GSM_CODING : UCS2_CODING;
      const parameters = { username, password, from: sender, to, text, coding, charset: 'UTF-8' };
      const requestUrl = new URL(url);
      for (const [name, value] of Object.entries(parameters))
        requestUrl.searchParams.set(name, value);

      const response = await fetch(requestUrl, {
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      // Reading the body frees the connection. It can quote the number, so it stays out of the error.
      await response.text();
      if (response.status !== 202)
        throw new Error(`Kannel refused the SMS: status=${response.status}`);
    },
  };
}
