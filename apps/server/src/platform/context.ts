import type { Language, Role } from '@ponleu/contract';
import { getCambodiaDate, type IsoDate } from '@ponleu/rules';
import type { Stores } from '../stores';
import type { Services } from './services';

export interface Actor {
  id: string;
  role: Role;
  sessionId: string;
  /** True for staff who have not yet given an authenticator code. */
  needsSecondFactor: boolean;
}

/** The first argument of every action. */
export interface Context {
  services: Services;
  /** Bound to the current transaction, if there is one. Otherwise for reads only. */
  stores: Stores;
  now: Date;
  today: IsoDate;
  language: Language;
  /** Null on a public route, in the worker and on the command line. */
  actor: Actor | null;
}

export interface UserContext extends Context {
  actor: Actor;
}

export function createContext(
  services: Services,
  actor: Actor | null = null,
  language: Language = 'en',
): Context {
  const now = services.clock.getNow();
  return {
    services,
    stores: services.database.stores,
    now,
    today: getCambodiaDate(now),
    language,
    actor,
  };
}

/** `work` runs again after a unique violation or a deadlock, so it must only write to stores. */
export function runInTransaction<Parent extends Context, Result>(
  context: Parent,
  work: (context: Parent) => Promise<Result>,
): Promise<Result> {
  return context.services.database.runTransaction((stores) => work({ ...context, stores }));
}
