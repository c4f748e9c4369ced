import { deleteYearPlan, saveYearPlan } from '../../services/refundPlans';
import { getYearOverview } from '../../services/yearOverview';
import { defineMutation, defineQuery, serviceApi } from './serviceApi';

export const yearEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    saveYearPlan: build.mutation(defineMutation(saveYearPlan)),
    deleteYearPlan: build.mutation(defineMutation(deleteYearPlan)),
    getYearOverview: build.query(defineQuery(getYearOverview)),
  }),
});

export const {
  useSaveYearPlanMutation,
  useDeleteYearPlanMutation,
  useGetYearOverviewQuery,
} = yearEndpoints;
