import {
  getSubmissionPreview,
  markSubmitted,
  setAcceptedDate,
  setObjectedDate,
  undoSubmission,
} from '../../services/submissions';
import { defineMutation, defineQuery, serviceApi } from './serviceApi';

const submissionEndpoints = serviceApi.injectEndpoints({
  endpoints: build => ({
    getSubmissionPreview: build.query(defineQuery(getSubmissionPreview)),
    markSubmitted: build.mutation(defineMutation(markSubmitted)),
    undoSubmission: build.mutation(defineMutation(undoSubmission)),
    setAcceptedDate: build.mutation(defineMutation(setAcceptedDate)),
    setObjectedDate: build.mutation(defineMutation(setObjectedDate)),
  }),
});

export const {
  useGetSubmissionPreviewQuery,
  useMarkSubmittedMutation,
  useUndoSubmissionMutation,
  useSetAcceptedDateMutation,
  useSetObjectedDateMutation,
} = submissionEndpoints;
