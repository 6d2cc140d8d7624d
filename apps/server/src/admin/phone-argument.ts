import { parsePhone } from '@ponleu/contract';
import { InvalidArgumentError } from 'commander';

export function parsePhoneArgument(text: string): string {
  const phone = parsePhone(text);
  if (phone === null)
    throw new InvalidArgumentError('Expected a Cambodian mobile number, such as 012345678.');
  return phone;
}
