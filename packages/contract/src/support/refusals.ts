import type { RefusalTable } from '../common/refusals';

export const supportRefusals = {} satisfies RefusalTable;
