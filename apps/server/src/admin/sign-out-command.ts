import { formatPhone } from '@ponleu/contract';
import type { Command } from 'commander';
import { endSessionsByPhone } from '../auth/end-sessions';
import { runAction } from './admin-command';
import { parsePhoneArgument } from './phone-argument';

export function registerSignOutCommand(program: Command): void {
  program
    .command('sign-out')
    .description('end every session of one user, such as after a lost phone')
    .argument('<phone>', 'their mobile number', parsePhoneArgument)
    .action(async (phone: string) => {
      await runAction((context) => endSessionsByPhone(context, phone));
      console.log(`Ended every session of ${formatPhone(phone)}.`);
    });
}
