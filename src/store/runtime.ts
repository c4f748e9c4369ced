import type { ServiceContext } from '../services/context';
import type { AppPlatform } from '../types/platform';

/** The objects that one app instance needs and Redux state cannot hold. */
export interface Runtime {
  platform: AppPlatform;
  /** `null` until the database is open. */
  serviceContext: ServiceContext | null;
}

export function getServiceContext({ serviceContext }: Runtime): ServiceContext {
  if (!serviceContext) {
    throw new Error('serviceContext is null: the database is not open');
  }
  return serviceContext;
}
