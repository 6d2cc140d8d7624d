import type { RefusalTable } from '../common/refusals';

export const payoutRefusals = {} satisfies RefusalTable;
