import { createContext, useContext } from 'react';
import type { Api } from '@/lib/api/api';
import type { CrashReporter } from '@/lib/crash-reports/crash-reporter';

/** What an entry point hands to createApp. */
export interface Services {
  api: Api;
  crashReporter: CrashReporter;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
