import { migrateDatabase } from '@ponleu/server/platform/database/migrate';
import { createPostgresDatabase } from '@ponleu/server/platform/database/postgres';
import { createDirectoryFileStore } from '@ponleu/server/platform/files/directory-file-store';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { createMemoryDatabase } from '../memory/memory-database';
import { getDatabaseUrl } from '../postgres-server';
import { seedDatabase } from '../seed/seed';
import { SetupError } from '../setup-error';
import { createTickingClock } from '../stand-ins/clock';
import { createDevServices, type DevServices } from '../stand-ins/services';
import { clearDevDatabase, openDevDatabase, saveClockOffset } from './dev-database';

export interface DevBackend {
  services: DevServices;
  /** Persists the clock, so that a restart does not set it back. */
  saveClock(): Promise<void>;
}

export async function openFakeBackend(): Promise<DevBackend> {
  const services = createDevServices(createMemoryDatabase(), createTickingClock(new Date()));
  await seedDatabase(services);
  return { services, saveClock: () => Promise.resolve() };
}

export async function openPostgresBackend({ reset }: { reset: boolean }): Promise<DevBackend> {
  const url = getDatabaseUrl();
  const state = await openDevDatabase(url).catch((error: unknown) => {
    if (error instanceof SetupError)
      error.message += '\nTo run without a database: npm run dev:fake';
    throw error;
  });
  const photoDirectory = join(import.meta.dirname, '../../.data', state.id);
  const clockOffsetMs = reset ? null : state.clockOffsetMs;
  if (clockOffsetMs === null) {
    await clearDevDatabase(url);
    await rm(photoDirectory, { recursive: true, force: true });
  }
  await migrateDatabase(url);

  const database = createPostgresDatabase({
    url,
    onConnectionError: (error) => console.error(`PostgreSQL connection lost: ${error.message}`),
  });
  const clock = createTickingClock(new Date(Date.now() + (clockOffsetMs ?? 0)));
  const services = {
    ...createDevServices(database, clock),
    files: createDirectoryFileStore(photoDirectory),
  };
  const saveClock = (): Promise<void> =>
    saveClockOffset(url, clock.getNow().getTime() - Date.now());
  if (clockOffsetMs === null) {
    console.log('Seeding the database…');
    await seedDatabase(services);
    await saveClock();
  }
  return { services, saveClock };
}
