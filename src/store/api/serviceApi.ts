import {
  createApi,
  fakeBaseQuery,
  type BaseQueryApi,
} from '@reduxjs/toolkit/query/react';
import { getErrorCode, type ErrorCode } from '../../domain/errors';
import type { ServiceContext } from '../../services/context';
import type { Page } from '../../services/paging';
import { getServiceContext, type Runtime } from '../runtime';

type Service<Argument, Result> = (
  context: ServiceContext,
  argument: Argument,
) => Promise<Result>;

type PagedService<Argument, Result> = (
  context: ServiceContext,
  argument: Argument,
  pageIndex: number,
) => Promise<Result>;

export interface ServiceFailure {
  code: ErrorCode;
  message: string;
  endpointType: BaseQueryApi['type'];
}

const DATABASE_TAGS = ['Database' as const];

/**
 * Every query reads the database, and every commit refetches the mounted ones.
 * That refetch waits for pending endpoints, so work that can be slow (network,
 * store, PDFs) or that takes a secret calls its service directly instead.
 */
export const serviceApi = createApi({
  baseQuery: fakeBaseQuery<ServiceFailure>(),
  tagTypes: DATABASE_TAGS,
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

export function invalidateQueries() {
  return serviceApi.util.invalidateTags(DATABASE_TAGS);
}

export function defineQuery<Result, Argument = void>(
  service: Service<Argument, Result>,
) {
  return {
    queryFn: (argument: NoInfer<Argument>, api: BaseQueryApi) =>
      callService(api, context => service(context, argument)),
    providesTags: DATABASE_TAGS,
  };
}

export function definePagedQuery<Result extends Page, Argument>(
  service: PagedService<Argument, Result>,
) {
  return {
    ...defineQuery(
      (context, request: { queryArg: Argument; pageParam: number }) =>
        service(context, request.queryArg, request.pageParam),
    ),
    infiniteQueryOptions: {
      initialPageParam: 0,
      getNextPageParam: (lastPage: Result, pages: Result[]) =>
        lastPage.hasNextPage ? pages.length : undefined,
    },
  };
}

export function defineMutation<Result, Argument = void>(
  service: Service<Argument, Result>,
) {
  return {
    // RTK Query reports a result of `undefined` as a mistake.
    queryFn: (argument: NoInfer<Argument>, api: BaseQueryApi) =>
      callService(
        api,
        async context => (await service(context, argument)) ?? null,
      ),
  };
}

async function callService<Result>(
  api: BaseQueryApi,
  service: (context: ServiceContext) => Promise<Result>,
): Promise<{ data: Result } | { error: ServiceFailure }> {
  try {
    return { data: await service(getServiceContext(api.extra as Runtime)) };
  } catch (error) {
    return {
      error: {
        code: getErrorCode(error),
        message: String(error),
        endpointType: api.type,
      },
    };
  }
}
