import type { RefusalTable } from '../common/refusals';

export const collectionRefusals = {} satisfies RefusalTable;
