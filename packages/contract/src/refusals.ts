import { applicationRefusals } from './applications/refusals';
import { authRefusals } from './auth/refusals';
import { borrowerRefusals } from './borrowers/refusals';
import { collectionRefusals } from './collections/refusals';
import { commonRefusals } from './common/refusals';
import { documentRefusals } from './documents/refusals';
import { loanRefusals } from './loans/refusals';
import { noticeRefusals } from './notices/refusals';
import { statementRefusals } from './statements/refusals';
import { supportRefusals } from './support/refusals';

/** A separate package export, so that these texts stay out of the app's bundle. */
export const refusals = {
  ...commonRefusals,
  ...authRefusals,
  ...borrowerRefusals,
  ...documentRefusals,
  ...applicationRefusals,
  ...loanRefusals,
  ...noticeRefusals,
  ...supportRefusals,
  ...collectionRefusals,
  ...statementRefusals,
};

export type RefusalCode = keyof typeof refusals;
