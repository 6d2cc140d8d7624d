import { uuidv7 } from 'uuidv7';

/** UUIDv7 is time-ordered, which keeps index inserts local and breaks ties between equal times. */
export function generateId(): string {
  return uuidv7();
}

/** Sorts before every other ID. */
export const MIN_ID = '00000000-0000-0000-0000-000000000000';
