import type { RefusalTable } from '../common/refusals';

export const documentRefusals = {} satisfies RefusalTable;
