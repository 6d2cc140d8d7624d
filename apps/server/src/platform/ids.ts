import { v7 } from 'uuid';

/** UUIDv7 is time-ordered, which keeps index inserts local and breaks ties between equal times. */
export function generateId(): string {
  return v7();
}
