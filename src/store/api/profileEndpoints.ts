import {
  countAffectedBills,
  createProfile,
  deleteProfile,
  listProfileSummaries,
  listProfiles,
  updateProfile,
} from '../../services/profiles';
import { defineMutation, defineQuery, serviceApi } from './serviceApi';

const profileEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    listProfiles: build.query(defineQuery(listProfiles)),
    listProfileSummaries: build.query(defineQuery(listProfileSummaries)),
    countAffectedBills: build.query(defineQuery(countAffectedBills)),
    createProfile: build.mutation(defineMutation(createProfile)),
    updateProfile: build.mutation(defineMutation(updateProfile)),
    deleteProfile: build.mutation(defineMutation(deleteProfile)),
  }),
});

export const {
  useListProfilesQuery,
  useListProfileSummariesQuery,
  useCountAffectedBillsQuery,
  useCreateProfileMutation,
  useUpdateProfileMutation,
  useDeleteProfileMutation,
} = profileEndpoints;
