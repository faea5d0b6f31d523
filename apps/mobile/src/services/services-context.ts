import { createContext } from 'react';

import { useRequiredContext } from '@/utilities/use-required-context';
import type { Services } from './services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
