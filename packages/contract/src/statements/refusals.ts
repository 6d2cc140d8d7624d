import type { RefusalTable } from '../common/refusals';

export const statementRefusals = {} satisfies RefusalTable;
