import { formatPhone } from '@ponleu/contract';
import type { UserRecord } from './tables';

export function getStaffName(user: Pick<UserRecord, 'staffName' | 'phone'>): string {
  return user.staffName ?? formatPhone(user.phone);
}
