import type { RefusalTable } from '../common/refusals';

export const authRefusals = {} satisfies RefusalTable;
