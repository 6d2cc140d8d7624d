import type { RefusalTable } from '../common/refusals';

export const borrowerRefusals = {} satisfies RefusalTable;
