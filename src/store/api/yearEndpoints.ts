import { getDefaultYears } from '../../services/defaultYears';
import {
  deleteYearPlan,
  getYearPlanDetail,
  saveYearPlan,
} from '../../services/refundPlans';
import {
  getYearOverview,
  listOverviewYears,
} from '../../services/yearOverview';
import { defineMutation, defineQuery, serviceApi } from './serviceApi';

export const yearEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    saveYearPlan: build.mutation(defineMutation(saveYearPlan)),
    deleteYearPlan: build.mutation(defineMutation(deleteYearPlan)),
    getDefaultYears: build.query(defineQuery(getDefaultYears)),
    getYearOverview: build.query(defineQuery(getYearOverview)),
    getYearPlanDetail: build.query(defineQuery(getYearPlanDetail)),
    listOverviewYears: build.query(defineQuery(listOverviewYears)),
  }),
});

export const {
  useSaveYearPlanMutation,
  useDeleteYearPlanMutation,
  useGetDefaultYearsQuery,
  useGetYearOverviewQuery,
  useGetYearPlanDetailQuery,
  useListOverviewYearsQuery,
} = yearEndpoints;
