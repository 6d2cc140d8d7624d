import { formatPhone, nameField } from '@ponleu/contract';
import { InvalidArgumentError, Option, type Command } from 'commander';
import QRCode from 'qrcode';
import {
  addStaff,
  disableStaff,
  enableStaff,
  listStaff,
  resetAuthenticator,
  type Enrolment,
  type NewStaff,
} from '../auth/staff-accounts';
import type { UserRecord } from '../users/tables';
import { runAction } from './admin-command';
import { parsePhoneArgument } from './phone-argument';

function parseNameOption(text: string): string {
  const name = nameField.safeParse(text);
  if (!name.success) throw new InvalidArgumentError('Expected a name of 1 to 120 characters.');
  return name.data;
}

function describeStaff({ role, phone }: UserRecord): string {
  return `${role} ${formatPhone(phone)}`;
}

async function printEnrolment({ user, totpUri }: Enrolment): Promise<void> {
  console.log(
    `Have ${describeStaff(user)} scan this with an authenticator app. It is shown only once.\n`,
  );
  console.log(await QRCode.toString(totpUri, { type: 'terminal', small: true }));
  console.log(totpUri);
}

function printStaffList(staff: readonly UserRecord[]): void {
  if (staff.length === 0) console.log('There are no staff accounts. Create one with "staff add".');
  for (const { phone, role, disabledAt, staffName } of staff) {
    const columns = [phone, role, disabledAt ? 'disabled' : 'active', staffName ?? ''];
    console.log(
      columns
        .map((column) => column.padEnd(15))
        .join('')
        .trimEnd(),
    );
  }
}

export function registerStaffCommand(program: Command): void {
  const staff = program.command('staff').description('manage officers and collectors');

  function addPhoneCommand(name: string, description: string): Command {
    return staff
      .command(name)
      .description(description)
      .argument('<phone>', 'their mobile number', parsePhoneArgument);
  }

  addPhoneCommand('add', 'create an account and enrol its authenticator')
    .addOption(
      new Option('--role <role>', 'their role')
        .choices(['officer', 'collector'])
        .makeOptionMandatory(),
    )
    .option('--name <name>', 'the name that other staff see', parseNameOption)
    .action(async (phone: string, options: Omit<NewStaff, 'phone'>) => {
      await printEnrolment(await runAction((context) => addStaff(context, { phone, ...options })));
    });

  staff
    .command('list')
    .description('list every staff account')
    .action(async () => printStaffList(await runAction(listStaff)));

  addPhoneCommand('disable', 'end their sessions and refuse their sign-in').action(
    async (phone: string) => {
      const user = await runAction((context) => disableStaff(context, phone));
      console.log(`Disabled ${describeStaff(user)}.`);
    },
  );

  addPhoneCommand('enable', 'allow a disabled account to sign in again').action(
    async (phone: string) => {
      const user = await runAction((context) => enableStaff(context, phone));
      console.log(`Enabled ${describeStaff(user)}.`);
    },
  );

  addPhoneCommand('reset', 'end their sessions and enrol a new authenticator').action(
    async (phone: string) => {
      await printEnrolment(await runAction((context) => resetAuthenticator(context, phone)));
    },
  );
}
