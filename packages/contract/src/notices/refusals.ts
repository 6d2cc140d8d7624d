import type { RefusalTable } from '../common/refusals';

export const noticeRefusals = {} satisfies RefusalTable;
