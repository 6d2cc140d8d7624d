import { createContext, useContext } from 'react';
import type { Api } from '@/lib/api/api';

/** What an entry point hands to createApp. */
export interface Services {
  api: Api;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
