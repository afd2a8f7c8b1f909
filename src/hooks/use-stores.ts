import { createContext, useContext } from 'react';

import type { Services } from '@/services/types';
import type { Stores } from '@/stores/create-stores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = useContext(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useServices(): Services {
  return useStores().services;
}
