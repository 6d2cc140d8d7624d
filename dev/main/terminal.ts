import { formatPhone } from '@ponleu/contract';
import { listLogins } from '../controls/list-logins';
import { LOGINS } from '../seed/logins';
import type { DevServices } from '../stand-ins/services';
import type { RecordedSms } from '../stand-ins/sms-recorder';

export function printStartupSummary({
  apiUrl,
  appUrl,
}: {
  apiUrl: string;
  appUrl: string | null;
}): void {
  console.log('\nTest logins (any other Cambodian mobile number signs up as a new borrower):');
  for (const { phone, role, label } of Object.values(LOGINS))
    console.log(`  ${formatPhone(phone)}  ${role.padEnd(9)}  ${label}`);
  console.log();
  if (appUrl) console.log(`App           ${appUrl}`);
  console.log(
    `API           ${apiUrl}\nDev controls  ${apiUrl}/dev\n\nSign-in codes appear here. Ctrl-C stops everything.\n`,
  );
}

export async function printSms(services: DevServices, { to, text }: RecordedSms): Promise<void> {
  const isStaff = Object.values(LOGINS).some(
    ({ phone, role }) => phone === to && role !== 'borrower',
  );
  const totp = isStaff
    ? (await listLogins(services)).find(({ phone }) => phone === to)?.totp
    : undefined;
  console.log(`SMS to ${formatPhone(to)}: ${text}${totp ? `  [authenticator code: ${totp}]` : ''}`);
}
