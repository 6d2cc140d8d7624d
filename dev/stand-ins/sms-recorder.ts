import type { Clock, SmsGateway } from '@ponleu/server/platform/services';

export interface RecordedSms {
  to: string;
  text: string;
  sentAt: string;
}

/** An SMS gateway that keeps what it is given. */
export class SmsRecorder implements SmsGateway {
  readonly messages: RecordedSms[] = [];
  /** Set to false to simulate an outage. */
  isAvailable = true;
  onSend: ((sms: RecordedSms) => void) | null = null;

  constructor(private readonly clock: Clock) {}

  async sendSms({ to, text }: { to: string; text: string }): Promise<void> {
    if (!this.isAvailable) throw new Error('SmsRecorder: isAvailable=false');
    const sms = { to, text, sentAt: this.clock.getNow().toISOString() };
    this.messages.push(sms);
    this.onSend?.(sms);
  }

  listMessages(phone: string): RecordedSms[] {
    return this.messages.filter(({ to }) => to === phone);
  }

  findLatestCode(phone: string): string | undefined {
    return this.listMessages(phone)
      .flatMap(({ text }) => /\d{6}/.exec(text) ?? [])
      .at(-1);
  }

  getLatestCode(phone: string): string {
    const code = this.findLatestCode(phone);
    if (code === undefined) throw new Error(`No sign-in code was sent: phone=${phone}`);
    return code;
  }
}
