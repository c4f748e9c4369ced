import {
  getSyncStatus,
  listSyncLogEntries,
} from '../../services/sync/syncStatus';
import { defineQuery, serviceApi } from './serviceApi';

const syncEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    getSyncStatus: build.query(defineQuery(getSyncStatus)),
    listSyncLogEntries: build.query(defineQuery(listSyncLogEntries)),
  }),
});

export const { useGetSyncStatusQuery, useListSyncLogEntriesQuery } =
  syncEndpoints;
