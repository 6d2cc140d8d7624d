import type { RefusalTable } from '../common/refusals';

export const applicationRefusals = {} satisfies RefusalTable;
