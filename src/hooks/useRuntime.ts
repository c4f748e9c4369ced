import { createContext, use } from 'react';
import type { ServiceContext } from '../services/context';
import { getServiceContext, type Runtime } from '../store/runtime';
import type { AppPlatform } from '../types/platform';

export const RuntimeContext = createContext<Runtime | null>(null);

function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) {
    throw new Error('RuntimeContext has no provider');
  }
  return runtime;
}

export function usePlatform(): AppPlatform {
  return useRuntime().platform;
}

/** For services that are slow or take a secret. All others have an endpoint. */
export function useServiceContext(): ServiceContext {
  return getServiceContext(useRuntime());
}
