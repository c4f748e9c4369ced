import { getHomeSummary, listActiveTasks } from '../../services/home';
import { defineQuery, serviceApi } from './serviceApi';

export const homeEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    getHomeSummary: build.query(defineQuery(getHomeSummary)),
    listActiveTasks: build.query(defineQuery(listActiveTasks)),
  }),
});

export const { useGetHomeSummaryQuery, useListActiveTasksQuery } =
  homeEndpoints;
