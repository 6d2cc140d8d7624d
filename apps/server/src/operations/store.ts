import type { NightlyRunRecord } from './tables';

export interface OperationStore {
  findLatestNightlyRun(): Promise<NightlyRunRecord | undefined>;
  saveNightlyRun(run: NightlyRunRecord): Promise<void>;
}
